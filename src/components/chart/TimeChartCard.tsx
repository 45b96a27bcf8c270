import { useMemo, type ReactNode } from 'react';

import { ChartCard, type ChartFrameProps } from '@/components/chart/ChartCard';
import { LineChart } from '@/components/chart/LineChart';
import { useToday } from '@/hooks/useToday';
import { describeRecentPeriod } from '@/services/charts/chartText';
import type { Period } from '@/services/charts/periods';
import { buildTimeSeries } from '@/services/charts/series';
import type { Observation } from '@/services/charts/statistics';

interface TimeChartCardProps extends ChartFrameProps {
  observations: readonly Observation[];
  period: Period;
}

/** The line chart, headed by the value of its latest period. */
export function TimeChartCard({ observations, period, ...frame }: TimeChartCardProps): ReactNode {
  const { metric } = frame;
  const todayMs = useToday();
  const series = useMemo(
    () => buildTimeSeries(observations, metric.statistic, period),
    [observations, metric.statistic, period],
  );
  const lastPoint = series.at(-1);
  if (!lastPoint) return null;

  return (
    <ChartCard
      {...frame}
      headline={{
        value: lastPoint.value,
        scope: describeRecentPeriod(period, lastPoint.startMs, todayMs),
      }}
      renderChart={(widthPx) => (
        <LineChart key={period} series={series} metric={metric} period={period} widthPx={widthPx} />
      )}
    />
  );
}
