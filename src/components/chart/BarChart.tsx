import { clamp } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { BarRow } from '@/components/chart/BarRow';
import { ChartCanvas } from '@/components/chart/ChartCanvas';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { buildOverviewPath, MIN_BAR_LENGTH_PX } from '@/services/charts/barGeometry';
import { describeAssetSeries, type Metric } from '@/services/charts/chartText';
import type { AssetBar } from '@/services/charts/series';
import { createValueScale } from '@/services/charts/valueScale';
import { SPACING } from '@/theme/metrics';
import { formatNumber } from '@/utils/formatNumber';

const PAGE_SIZE = 8;
const OVERVIEW_HEIGHT_PX = 76;
const UNDERLINE_HEIGHT_PX = 4;
const MIN_PAGE_MARKER_WIDTH_PX = 6;

interface BarChartProps {
  /** Highest first. */
  bars: readonly AssetBar[];
  metric: Metric;
  widthPx: number;
}

/** A page of labelled bars. With several pages, an overview of all the bars selects the page. */
export function BarChart({ bars, metric, widthPx }: BarChartProps): ReactNode {
  const [requestedPageIndex, setPageIndex] = useState(0);
  const [selectedAssetId, setSelectedAssetId] = useState<string | null>(null);
  const scale = useMemo(
    () => createValueScale(bars, [0, widthPx - MIN_BAR_LENGTH_PX]),
    [bars, widthPx],
  );
  const pageIndex = clamp(requestedPageIndex, 0, Math.ceil(bars.length / PAGE_SIZE) - 1);

  return (
    <View>
      {bars.length > PAGE_SIZE && (
        <BarPager
          bars={bars}
          metric={metric}
          widthPx={widthPx}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
        />
      )}
      {bars.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((bar) => (
        <BarRow
          key={bar.asset.id}
          bar={bar}
          metric={metric}
          scale={scale}
          widthPx={widthPx}
          isSelected={bar.asset.id === selectedAssetId}
          onPress={() => setSelectedAssetId(bar.asset.id === selectedAssetId ? null : bar.asset.id)}
        />
      ))}
    </View>
  );
}

interface BarPagerProps extends BarChartProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

function BarPager({ bars, metric, widthPx, pageIndex, onPageChange }: BarPagerProps): ReactNode {
  const { colors } = useTheme();
  const startIndex = pageIndex * PAGE_SIZE;
  const endIndex = Math.min(startIndex + PAGE_SIZE, bars.length);
  const barWidthPx = widthPx / bars.length;
  const markerWidthPx = Math.max((endIndex - startIndex) * barWidthPx, MIN_PAGE_MARKER_WIDTH_PX);
  const markerX = Math.min(startIndex * barWidthPx, widthPx - markerWidthPx);
  const marker = { x: markerX, width: markerWidthPx, rx: 2 };
  const rankText = `${formatNumber(startIndex + 1)}–${formatNumber(endIndex)}`;

  return (
    <>
      <ChartCanvas
        summary={describeAssetSeries(metric, bars)}
        widthPx={widthPx}
        heightPx={OVERVIEW_HEIGHT_PX}
        onTouch={(x) => onPageChange(Math.floor(x / barWidthPx / PAGE_SIZE))}
      >
        <Rect {...marker} height={OVERVIEW_HEIGHT_PX} fill={colors.chart} fillOpacity={0.22} />
        <Rect
          {...marker}
          y={OVERVIEW_HEIGHT_PX - UNDERLINE_HEIGHT_PX}
          height={UNDERLINE_HEIGHT_PX}
          fill={colors.accent}
        />
        <Path
          d={buildOverviewPath(bars, {
            widthPx,
            heightPx: OVERVIEW_HEIGHT_PX - UNDERLINE_HEIGHT_PX,
          })}
          fill={colors.chart}
        />
      </ChartCanvas>
      <View style={styles.pager}>
        <AppText variant="captionStrong" color="textMuted" aria-live="polite" style={styles.ranks}>
          {`Ranked ${rankText} of ${formatNumber(bars.length)}`}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous assets"
          color="link"
          isDisabled={startIndex === 0}
          onPress={() => onPageChange(pageIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next assets"
          color="link"
          isDisabled={endIndex === bars.length}
          onPress={() => onPageChange(pageIndex + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  ranks: { flex: 1 },
});
