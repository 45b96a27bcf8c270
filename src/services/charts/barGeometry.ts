import { scaleBand } from 'd3-scale';
import { range } from 'es-toolkit';

import type { Aggregate } from '@/services/charts/statistics';
import { createValueScale, type ValueScale } from '@/services/charts/valueScale';

/** Keeps a value of zero visible, which distinguishes it from no value. */
export const MIN_BAR_LENGTH_PX = 2;

const MIN_OVERVIEW_STEP_PX = 3;
const OVERVIEW_GAP_FRACTION = 0.3;

/** Returns the span from zero to `value` along the scale's axis. */
export function getBarSpan(scale: ValueScale, value: number): { start: number; length: number } {
  return {
    start: Math.min(scale(0), scale(value)),
    length: Math.max(Math.abs(scale(value) - scale(0)), MIN_BAR_LENGTH_PX),
  };
}

/**
 * Draws ranked `bars` as vertical bars in one path. If they do not fit, it draws evenly spaced
 * ranks, the first and last included, which have the same outline.
 */
export function buildOverviewPath(
  bars: readonly Aggregate[],
  { widthPx, heightPx }: { widthPx: number; heightPx: number },
): string {
  const slotCount = Math.min(bars.length, Math.floor(widthPx / MIN_OVERVIEW_STEP_PX));
  const ranksPerSlot = (bars.length - 1) / Math.max(1, slotCount - 1);
  const drawnBars = range(slotCount).flatMap((slot) => bars[Math.round(slot * ranksPerSlot)] ?? []);

  const scale = createValueScale(drawnBars, [heightPx - MIN_BAR_LENGTH_PX, 0]);
  const getX = scaleBand(range(slotCount), [0, widthPx]).padding(OVERVIEW_GAP_FRACTION);
  const barWidth = getX.bandwidth().toFixed(2);
  return drawnBars
    .map(({ value }, slot) => {
      const { start, length } = getBarSpan(scale, value);
      const corner = `${getX(slot)?.toFixed(2)} ${start.toFixed(1)}`;
      return `M${corner}h${barWidth}v${length.toFixed(1)}h-${barWidth}Z`;
    })
    .join('');
}
