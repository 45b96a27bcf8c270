import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeatmapLegend } from '@/components/heatmap/HeatmapLegend';
import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { Heatmap } from '@/hooks/useHeatmap';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { ALL_ASSETS, describeAssetFilter } from '@/services/filters/recordFilter';
import { describeExportDates, getAttribution } from '@/services/map/heatmapCaption';
import type { HeatmapOptions } from '@/services/map/mapOptions';
import { SPACING } from '@/theme/metrics';
import type { BaseLayer } from '@/types/mapAdapters';

interface HeatmapFigureProps {
  ref: Ref<View>;
  heatmap: Heatmap;
  options: HeatmapOptions;
  baseLayer: BaseLayer | null;
  /** The map. */
  children: ReactNode;
}

/** The exported image. No text overlaps the map, which an Android view capture paints last. */
export function HeatmapFigure({
  ref,
  heatmap,
  options: { dateRange, assets: assetFilter = ALL_ASSETS },
  baseLayer,
  children,
}: HeatmapFigureProps): ReactNode {
  const { colors } = useTheme();
  const projectName = useProjectName();
  const assetsText = useRecords((records) => describeAssetFilter(assetFilter, records));
  const todayMs = useToday();
  const dates = useMemo(
    () => describeExportDates(dateRange, heatmap.samples, todayMs),
    [dateRange, heatmap.samples, todayMs],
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
        <AppText {...captionProps} numberOfLines={2}>
          {`${dates} · ${assetsText}`}
        </AppText>
      </View>
      <View style={styles.map}>{children}</View>
      <View style={styles.text}>
        <HeatmapLegend heatmap={heatmap} />
        {baseLayer && (
          <AppText {...captionProps} style={styles.attribution}>
            {getAttribution(baseLayer)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, borderWidth: 1 },
  text: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  map: { flex: 1 },
  attribution: { fontSize: 10 },
});
