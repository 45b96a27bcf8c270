import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BaseMap } from '@/components/map/BaseMap';
import { toLngLat } from '@/services/geo/coordinates';
import { buildPointSource, type MapPoint } from '@/services/map/pointSource';

const LARGE_RADIUS_PX = 10;
const SMALL_RADIUS_PX = 6;

interface MiniMapProps {
  label: string;
  /** Memoise the array. The map frames the points that it first receives; change `key` to reframe. */
  points: readonly MapPoint[];
  style?: StyleProp<ViewStyle>;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** A static map of a few positions. */
export function MiniMap({ label, points, style, children }: MiniMapProps): ReactNode {
  const sources = useMemo(
    () => [
      buildPointSource('points', points, points.length > 2 ? SMALL_RADIUS_PX : LARGE_RADIUS_PX),
    ],
    [points],
  );

  return (
    <View style={[styles.frame, style]}>
      <BaseMap
        label={label}
        sources={sources}
        initialView={points.map(toLngLat)}
        isInteractive={false}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 148, overflow: 'hidden' },
});
