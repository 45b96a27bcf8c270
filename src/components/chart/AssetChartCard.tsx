import { useMemo, type ReactNode } from 'react';

import { BarChart } from '@/components/chart/BarChart';
import { ChartCard, type ChartFrameProps } from '@/components/chart/ChartCard';
import { buildAssetSeries } from '@/services/charts/series';
import { aggregateObservations, type Observation } from '@/services/charts/statistics';
import type { Asset } from '@/types/records';
import { formatCount } from '@/utils/formatNumber';

interface AssetChartCardProps extends ChartFrameProps {
  observations: readonly Observation[];
  assets: readonly Asset[];
}

/** The bar chart, headed by the statistic of all its observations. */
export function AssetChartCard({ observations, assets, ...frame }: AssetChartCardProps): ReactNode {
  const { metric } = frame;
  const { statistic } = metric;
  const bars = useMemo(
    () => buildAssetSeries(observations, statistic, assets),
    [observations, statistic, assets],
  );
  const { value } = useMemo(
    () => aggregateObservations(observations, statistic),
    [observations, statistic],
  );

  return (
    <ChartCard
      {...frame}
      headline={{ value, scope: formatCount(bars.length, 'asset') }}
      renderChart={(widthPx) => (
        <BarChart
          key={`${metric.field.id}/${statistic}`}
          bars={bars}
          metric={metric}
          widthPx={widthPx}
        />
      )}
    />
  );
}
