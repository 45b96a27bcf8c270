import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniMap } from '@/components/map/MiniMap';
import { Badge } from '@/components/shared/Badge';
import type { IconName } from '@/components/shared/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { toLngLat } from '@/services/geo/coordinates';
import type { MapPoint } from '@/services/map/pointSource';
import { SPACING } from '@/theme/metrics';

const MAP_BADGE_TONE = { foreground: 'onHeader', background: 'header' } as const;

interface MapBadge {
  icon: IconName;
  label: string;
}

interface RecordMapProps {
  label: string;
  /** Memoise the array. */
  points: readonly MapPoint[];
  leadingBadge: MapBadge | null;
  trailingBadge: MapBadge | null;
}

/** The edge-to-edge map at the top of a detail screen. */
export function RecordMap({
  label,
  points,
  leadingBadge,
  trailingBadge,
}: RecordMapProps): ReactNode {
  const { colors } = useTheme();

  return (
    <MiniMap
      key={points.map(toLngLat).join()}
      label={label}
      points={points}
      style={[styles.map, { borderColor: colors.border }]}
    >
      <View style={styles.badges}>
        <View style={styles.leadingBadge}>
          {leadingBadge && <Badge {...leadingBadge} tone={MAP_BADGE_TONE} />}
        </View>
        {trailingBadge && <Badge {...trailingBadge} tone={MAP_BADGE_TONE} />}
      </View>
    </MiniMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, marginTop: -SPACING.lg, marginHorizontal: -SPACING.lg, borderBottomWidth: 1 },
  // At the top, because Mapbox's logo and attribution must stay visible at the bottom.
  badges: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: 10,
    paddingHorizontal: SPACING.lg,
  },
  leadingBadge: { flexShrink: 1 },
});
