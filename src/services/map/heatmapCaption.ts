import { extent } from 'd3-array';
import { round } from 'es-toolkit';

import { describeDateRange, resolveDateRange, type DateRange } from '@/services/filters/dateRange';
import type { HeatmapScale } from '@/services/map/heatmap';
import { formatSampleValue } from '@/services/samples/describeSample';
import type { BaseLayer } from '@/types/mapAdapters';
import type { Sample, SampleField } from '@/types/records';
import { formatCount, formatNumber } from '@/utils/formatNumber';

/** Rounds both ends to about a hundredth of the range. A null `field` means sample density. */
export function getLegendLabels(
  { minValue, maxValue }: HeatmapScale,
  field: SampleField | null,
): { minLabel: string; maxLabel: string } {
  const decimalCount = Math.max(0, 2 - Math.floor(Math.log10(maxValue - minValue)));
  return {
    minLabel: formatNumber(round(minValue, decimalCount)),
    maxLabel: field
      ? formatSampleValue(field, round(maxValue, decimalCount))
      : formatCount(maxValue, 'sample'),
  };
}

/** What a colour stands for. Example: `Mean at each spot · 62 samples`. */
export function describeLegend({ sampleCount }: HeatmapScale, field: SampleField | null): string {
  return field
    ? `Mean at each spot · ${formatCount(sampleCount, 'sample')}`
    : `Samples at each spot · ${formatNumber(sampleCount)} in all`;
}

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
