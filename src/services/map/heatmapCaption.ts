import { extent } from 'd3-array';

import { describeDateRange, resolveDateRange, type DateRange } from '@/services/filters/dateRange';
import type { BaseLayer } from '@/types/mapAdapters';
import type { Sample } from '@/types/records';

/** Calendar dates, because "Last 7 days" means nothing on an image that is read later. */
export function describeExportDates(
  range: DateRange,
  samples: readonly Sample[],
  nowMs: number,
): string {
  const { fromMs, toMs } = resolveDateRange(range, nowMs);
  const [firstDayMs = nowMs, lastDayMs = nowMs] =
    range.kind === 'all' ? extent(samples, ({ takenAt }) => takenAt) : [fromMs, toMs];
  return describeDateRange({ kind: 'custom', firstDayMs, lastDayMs });
}

export function getAttribution(baseLayer: BaseLayer): string {
  const vectorCredits = '© Mapbox © OpenStreetMap';
  return baseLayer === 'satellite' ? `${vectorCredits} © Maxar` : vectorCredits;
}
