import { format } from 'date-fns';
import { clamp, maxBy, minBy } from 'es-toolkit';

import { countPeriodsBetween, type Period } from '@/services/charts/periods';
import type { AssetBar, TimePoint } from '@/services/charts/series';
import type { Aggregate, Statistic } from '@/services/charts/statistics';
import type { SampleField } from '@/types/records';
import { formatDate } from '@/utils/formatDate';
import { formatCount, formatNumber } from '@/utils/formatNumber';

/** Enough for any entered value, and few enough to hide the rounding error of a sum. */
const EXACT_DIGIT_COUNT = 11;
const MEAN_DIGIT_COUNT = 3;
const MIN_DECIMAL_COUNT = 2;
const MAX_DECIMAL_COUNT = 20;

/** Matches `Fly`, but not a symbol such as `EC` or `Ca`. */
const CAPITALIZED_FIRST_WORD = /^[A-Z][a-z]{2,}\b/;

const RECENT_PERIOD_NAMES: Record<Period, readonly string[]> = {
  day: ['today', 'yesterday'],
  week: ['this week', 'last week'],
  month: ['this month', 'last month'],
};

const METRIC_PREFIXES: Record<Statistic, string> = {
  mean: 'Mean',
  total: 'Total',
  highest: 'Highest',
  count: 'Samples with',
};

type PointPeriod = Pick<TimePoint, 'startMs' | 'isPartial'>;

/** What a chart plots. */
export interface Metric {
  field: SampleField;
  statistic: Statistic;
}

/** Rounds to `digitCount` significant digits, but never to fewer than two decimals. */
export function formatSignificant(value: number, digitCount = EXACT_DIGIT_COUNT): string {
  const integerDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1;
  const decimalCount = clamp(digitCount - integerDigitCount, MIN_DECIMAL_COUNT, MAX_DECIMAL_COUNT);
  return formatNumber(value, decimalCount).replace('-', '−');
}

export function formatMetricNumber({ statistic }: Metric, value: number): string {
  return formatSignificant(value, statistic === 'mean' ? MEAN_DIGIT_COUNT : EXACT_DIGIT_COUNT);
}

export function getMetricUnit({ field, statistic }: Metric, value: number): string | null {
  if (statistic !== 'count') return field.unit;
  return value === 1 ? 'sample' : 'samples';
}

/** Examples: `Mean fly count`, `Samples with pH`. */
export function describeMetric({ field, statistic }: Metric): string {
  const label = field.label.replace(CAPITALIZED_FIRST_WORD, (word) => word.toLowerCase());
  return `${METRIC_PREFIXES[statistic]} ${label}`;
}

/** Example: `9.8 flies · 94 samples`. */
export function describeAggregate(metric: Metric, { value, sampleCount }: Aggregate): string {
  const valueText = formatMetricValue(metric, value);
  return metric.statistic === 'count'
    ? valueText
    : `${valueText} · ${formatCount(sampleCount, 'sample')}`;
}

/** Examples: `21 Dec 2026`, `week of 21 Dec 2026`, `part of December 2026`. */
export function describePeriod(period: Period, point: PointPeriod): string {
  return qualifyPeriodName(formatPeriod(period, point.startMs), point);
}

/** Like `describePeriod`, but names the current and the previous period, as in `this week`. */
export function describeRecentPeriod(period: Period, point: PointPeriod, nowMs: number): string {
  const name = RECENT_PERIOD_NAMES[period][countPeriodsBetween(period, point.startMs, nowMs)];
  return name ? qualifyPeriodName(name, point) : describePeriod(period, point);
}

function formatPeriod(period: Period, startMs: number): string {
  if (period === 'month') return format(startMs, 'MMMM yyyy');
  return period === 'week' ? `week of ${formatDate(startMs)}` : formatDate(startMs);
}

function qualifyPeriodName(name: string, { isPartial }: PointPeriod): string {
  return isPartial ? `part of ${name}` : name;
}

/** The text alternative of the line chart. */
export function describeTimeSeries(
  metric: Metric,
  period: Period,
  points: readonly TimePoint[],
): string {
  return describeSeries(
    `Line chart. ${describeMetric(metric)} by ${period}, ${formatCount(points.length, 'point')}.`,
    {
      First: points[0],
      Last: points.at(-1),
      Highest: maxBy(points, ({ value }) => value),
      Lowest: minBy(points, ({ value }) => value),
    },
    (point) => `${formatMetricValue(metric, point.value)}, ${describePeriod(period, point)}`,
  );
}

/** The text alternative of the bar chart. */
export function describeAssetSeries(metric: Metric, bars: readonly AssetBar[]): string {
  return describeSeries(
    `Bar chart. ${describeMetric(metric)} by asset, ${formatCount(bars.length, 'asset')}.`,
    { Highest: bars[0], Lowest: bars.at(-1) },
    ({ value, asset }) => `${formatMetricValue(metric, value)}, ${asset.name}`,
  );
}

function describeSeries<Item>(
  introduction: string,
  itemsByLabel: Record<string, Item | undefined>,
  describeItem: (item: Item) => string,
): string {
  const sentences = Object.entries(itemsByLabel).flatMap(([label, item]) =>
    item ? `${label}: ${describeItem(item)}.` : [],
  );
  return [introduction, ...sentences].join(' ');
}

function formatMetricValue(metric: Metric, value: number): string {
  return [formatMetricNumber(metric, value), getMetricUnit(metric, value)]
    .filter(Boolean)
    .join(' ');
}
