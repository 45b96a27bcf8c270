import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BaseMap } from '@/components/map/BaseMap';
import { Card } from '@/components/shared/Card';
import { useAssetDots } from '@/hooks/useAssetDots';
import { fitCameraToShape } from '@/services/shapes/shapeCamera';
import { buildShapeSource } from '@/services/shapes/shapeSource';
import { SPACING } from '@/theme/metrics';
import type { Shape } from '@/types/records';

const HEIGHT_PX = 200;

/** A static map of one shape among the project's assets. */
export function ShapeMap({ shape }: { shape: Shape }): ReactNode {
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const assetSource = useAssetDots();
  const sources = useMemo(() => [buildShapeSource([shape]), assetSource], [shape, assetSource]);
  const camera = useMemo(
    () => fitCameraToShape(shape, { width, height: HEIGHT_PX }),
    [shape, width],
  );

  return (
    <Card style={styles.frame}>
      <BaseMap
        // The map reads `initialView` once, so a new geometry needs a new map.
        key={JSON.stringify(camera)}
        label={`Map of ${shape.name}`}
        sources={sources}
        initialView={camera}
        isInteractive={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT_PX },
});
