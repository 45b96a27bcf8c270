import { useMemo, type ReactNode } from 'react';

import { ChartCard, type ChartFrameProps } from '@/components/chart/ChartCard';
import { LineChart } from '@/components/chart/LineChart';
import { useToday } from '@/hooks/useToday';
import { describeRecentPeriod } from '@/services/charts/chartText';
import type { Period } from '@/services/charts/periods';
import { buildTimeSeries, markPartialPeriods } from '@/services/charts/series';
import type { Observation } from '@/services/charts/statistics';
import type { DateRange } from '@/services/filters/dateRange';

interface TimeChartCardProps extends ChartFrameProps {
  observations: readonly Observation[];
  period: Period;
  dateRange: DateRange;
}

/** The line chart, headed by the value of its latest period. */
export function TimeChartCard({
  observations,
  period,
  dateRange,
  ...frame
}: TimeChartCardProps): ReactNode {
  const { metric } = frame;
  const todayMs = useToday();
  const series = useMemo(() => {
    const points = buildTimeSeries(observations, metric.statistic, period);
    return markPartialPeriods(points, period, dateRange, todayMs);
  }, [observations, metric.statistic, period, dateRange, todayMs]);
  const lastPoint = series.at(-1);
  if (!lastPoint) return null;

  return (
    <ChartCard
      {...frame}
      headline={{
        value: lastPoint.value,
        scope: describeRecentPeriod(period, lastPoint, todayMs),
      }}
      renderChart={(widthPx) => (
        <LineChart key={period} series={series} metric={metric} period={period} widthPx={widthPx} />
      )}
    />
  );
}
