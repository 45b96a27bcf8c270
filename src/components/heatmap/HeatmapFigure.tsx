import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeatmapLegend } from '@/components/heatmap/HeatmapLegend';
import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { Heatmap } from '@/hooks/useHeatmap';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/services/filters/dateRange';
import { describeExportDates, getAttribution } from '@/services/map/heatmapCaption';
import { SPACING } from '@/theme/metrics';
import type { BaseLayer } from '@/types/mapAdapters';
import { formatCount } from '@/utils/formatNumber';

interface HeatmapFigureProps {
  ref: Ref<View>;
  heatmap: Heatmap;
  dateRange: DateRange;
  baseLayer: BaseLayer | null;
  /** The map. */
  children: ReactNode;
}

/** The exported image. No text overlaps the map, which an Android view capture paints last. */
export function HeatmapFigure({
  ref,
  heatmap,
  dateRange,
  baseLayer,
  children,
}: HeatmapFigureProps): ReactNode {
  const { colors } = useTheme();
  const projectName = useProjectName();
  const samples = useRecords((records) => records.getSamples());
  const todayMs = useToday();
  const dates = useMemo(
    () => describeExportDates(dateRange, samples, todayMs),
    [dateRange, samples, todayMs],
  );
  const captionProps = { variant: 'caption', color: 'textMuted', allowFontScaling: false } as const;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.figure, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2} allowFontScaling={false}>
          {`${heatmap.title} · ${projectName}`}
        </AppText>
        <AppText {...captionProps}>
          {`${dates} · ${formatCount(heatmap.scale.sampleCount, 'sample')}`}
        </AppText>
      </View>
      <View style={styles.map}>{children}</View>
      <View style={styles.text}>
        <HeatmapLegend heatmap={heatmap} />
        <View style={styles.notes}>
          <AppText {...captionProps} style={styles.note}>
            {heatmap.field ? 'Mean at each place' : 'Count at each place'}
          </AppText>
          {baseLayer && (
            <AppText {...captionProps} style={styles.note}>
              {getAttribution(baseLayer)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, borderWidth: 1 },
  text: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  map: { flex: 1 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  note: { fontSize: 10 },
});
