import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Readout } from '@/components/shared/Readout';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { describeShapeError, formatMainFigure, type Stat } from '@/services/shapes/describeShape';
import type { Tool } from '@/services/shapes/drawing';
import type { ShapeError, ShapeMeasurement } from '@/services/shapes/measureShape';
import type { UnitSystem } from '@/types/geo';

const FIGURE_LABELS: Record<Tool, string> = {
  line: 'Length',
  polygon: 'Area',
  circle: 'Area',
  assets: 'Distance',
};

interface MainFigureProps {
  tool: Tool;
  measurement: ShapeMeasurement;
  units: UnitSystem;
  /** Shown at the far end of the label's line. */
  detail?: Stat;
}

/** The area or length, or the reason why there is none. */
export function MainFigure({ tool, measurement, units, detail }: MainFigureProps): ReactNode {
  const isCompact = useIsCompactWidth();

  return (
    <View style={styles.figure}>
      {measurement.figures ? (
        <>
          <View style={styles.labels}>
            <AppText variant="caption" color="textMuted">
              {FIGURE_LABELS[tool]}
            </AppText>
            {detail && (
              <AppText
                variant="caption"
                color="textMuted"
              >{`${detail.label} ${detail.value}`}</AppText>
            )}
          </View>
          <Readout isCompact={isCompact} {...formatMainFigure(measurement.figures, units)} />
        </>
      ) : (
        <ErrorBanner error={measurement.error} tool={tool} />
      )}
    </View>
  );
}

function ErrorBanner({ error, tool }: { error: ShapeError; tool: Tool }): ReactNode {
  const message = describeShapeError(error, tool);
  const isInvalid = error === 'crossingEdges' || error === 'exceedsHemisphere';

  return isInvalid ? (
    <Banner tone="danger" message={message} />
  ) : (
    <Banner tone="info" icon="touch-app" message={message} />
  );
}

const styles = StyleSheet.create({
  // The height of a two-line banner, so the map does not resize when edges cross during a drag.
  figure: { minHeight: 64, justifyContent: 'center' },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
