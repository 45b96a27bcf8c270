import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { differenceInYears, format } from 'date-fns';
import { clamp, range } from 'es-toolkit';

import { formatSignificant } from '@/services/charts/chartText';
import { countPeriodsBetween, getPeriodStart, type Period } from '@/services/charts/periods';
import type { TimePoint } from '@/services/charts/series';
import { createValueScale } from '@/services/charts/valueScale';

const TOP_MARGIN_PX = 10;
const BOTTOM_MARGIN_PX = 26;
const POINT_INSET_PX = 8;
const VALUE_TICK_COUNT = 4;
const LABEL_CHARACTER_WIDTH_PX = 7;
const DATE_TICK_SPACING_PX = 72;
const MIN_DOT_SPACING_PX = 8;

export const LABEL_GAP_PX = 8;

interface PlottedPoint extends TimePoint {
  x: number;
  y: number;
}

export interface LineChartLayout {
  plot: { left: number; top: number; bottom: number; zeroY: number };
  points: PlottedPoint[];
  /**
   * Minimal segments that a round line cap draws as dots: one for each point if they fit, otherwise
   * only for the points that no solid line touches.
   */
  dotPath: string;
  linePath: string;
  areaPath: string;
  /** Joins the points on both sides of periods without observations. */
  gapPath: string;
  valueTicks: { y: number; label: string }[];
  dateTicks: { x: number; label: string }[];
}

/** `series` is ordered by time and is not empty. */
export function layOutLineChart(
  series: readonly TimePoint[],
  period: Period,
  { widthPx, heightPx }: { widthPx: number; heightPx: number },
): LineChartLayout {
  const bottom = heightPx - BOTTOM_MARGIN_PX;
  const getY = createValueScale(series, [bottom, TOP_MARGIN_PX]).nice(VALUE_TICK_COUNT);
  const hasFractions = series.some(({ value }) => !Number.isInteger(value));
  const valueTicks = getY
    .ticks(VALUE_TICK_COUNT)
    .filter((value) => hasFractions || Number.isInteger(value))
    .map((value) => ({ y: getY(value), label: formatSignificant(value) }));

  const left = Math.max(...valueTicks.map(({ label }) => estimateLabelWidth(label))) + LABEL_GAP_PX;
  const firstMs = series[0]?.startMs ?? 0;
  const lastMs = series.at(-1)?.startMs ?? 0;
  // d3 maps a domain of one value to the middle of the range.
  const getX = scaleLinear([firstMs, lastMs], [left + POINT_INSET_PX, widthPx - POINT_INSET_PX]);
  const maxTickCount = Math.max(1, Math.floor((widthPx - left) / DATE_TICK_SPACING_PX));
  const dateTicks = listDateTicks(period, firstMs, lastMs, maxTickCount).map(
    ({ startMs, label }) => {
      const halfWidthPx = estimateLabelWidth(label) / 2;
      return { x: clamp(getX(startMs), halfWidthPx, widthPx - halfWidthPx), label };
    },
  );

  const points = series.map((point) => ({
    ...point,
    x: getX(point.startMs),
    y: getY(point.value),
  }));
  const runs = splitAtGaps(points, period);
  const hasRoomForDots = points.length * MIN_DOT_SPACING_PX <= widthPx - left;
  const dots = hasRoomForDots ? points : runs.filter((run) => run.length === 1).flat();

  return {
    plot: { left, top: TOP_MARGIN_PX, bottom, zeroY: getY(0) },
    points,
    dotPath: dots.map((dot) => `${buildLinePath([dot])}h0.01`).join(''),
    linePath: runs.map(buildLinePath).join(''),
    areaPath: runs.map((run) => buildAreaPath(run, getY(0))).join(''),
    gapPath: pairs(runs, (before, after) =>
      buildLinePath([...before.slice(-1), ...after.slice(0, 1)]),
    ).join(''),
    valueTicks,
    dateTicks,
  };
}

function listDateTicks(
  period: Period,
  firstMs: number,
  lastMs: number,
  maxTickCount: number,
): { startMs: number; label: string }[] {
  const periodCount = countPeriodsBetween(period, firstMs, lastMs) + 1;
  const isMonthly = period === 'month' || differenceInYears(lastMs, firstMs) > 0;

  return range(0, periodCount, Math.ceil(periodCount / maxTickCount)).map((offset) => {
    const startMs = getPeriodStart(period, firstMs, offset);
    return { startMs, label: format(startMs, isMonthly ? 'MMM yyyy' : 'd MMM') };
  });
}

/** Splits `points` into runs of consecutive periods. */
function splitAtGaps(points: readonly PlottedPoint[], period: Period): PlottedPoint[][] {
  const runs: PlottedPoint[][] = [];
  let nextStartMs: number | undefined;
  for (const point of points) {
    if (point.startMs !== nextStartMs) runs.push([]);
    runs.at(-1)?.push(point);
    nextStartMs = getPeriodStart(period, point.startMs, 1);
  }
  return runs;
}

function buildLinePath(points: readonly PlottedPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function buildAreaPath(run: readonly PlottedPoint[], zeroY: number): string {
  return `${buildLinePath(run)}V${zeroY.toFixed(1)}H${run[0]?.x.toFixed(1)}Z`;
}

function estimateLabelWidth(label: string): number {
  return label.length * LABEL_CHARACTER_WIDTH_PX;
}
