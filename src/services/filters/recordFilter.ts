import { ALL_DATES, resolveDateRange, type DateRange } from '@/services/filters/dateRange';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { listAssetsInside } from '@/services/shapes/assetsInside';
import type { Asset, Sample, Shape } from '@/types/records';
import { formatCount } from '@/utils/formatNumber';

export type AssetFilter =
  | { kind: 'all' }
  | { kind: 'selected'; assetIds: readonly string[] }
  | { kind: 'shape'; shapeId: string };

/** JSON-serialisable, so it can be a route parameter. `dateRange` applies to samples only. */
export interface RecordFilter {
  dateRange: DateRange;
  assets: AssetFilter;
}

export const ALL_ASSETS: AssetFilter = { kind: 'all' };
export const EMPTY_FILTER: RecordFilter = { dateRange: ALL_DATES, assets: ALL_ASSETS };

/** A shape that is not in `shapes` contains no assets. */
export function filterAssets(
  assets: readonly Asset[],
  filter: AssetFilter,
  shapes: readonly Shape[],
): readonly Asset[] {
  if (filter.kind === 'all') return assets;

  if (filter.kind === 'selected') {
    const assetIds = new Set(filter.assetIds);
    return assets.filter(({ id }) => assetIds.has(id));
  }

  const shape = shapes.find(({ id }) => id === filter.shapeId);
  return shape ? listAssetsInside(shape, assets) : [];
}

export function filterSamplesByAsset(
  samples: readonly Sample[],
  assets: readonly Asset[],
): readonly Sample[] {
  const assetIds = new Set(assets.map(({ id }) => id));
  return samples.filter((sample) => assetIds.has(sample.assetId));
}

export function filterSamplesByDate(
  samples: readonly Sample[],
  range: DateRange,
  nowMs: number,
): readonly Sample[] {
  if (range.kind === 'all') return samples;

  const { fromMs, toMs } = resolveDateRange(range, nowMs);
  return samples.filter(({ takenAt }) => takenAt >= fromMs && takenAt <= toMs);
}

/** Examples: `All assets`, `T-014`, `12 assets`, `In Outbreak zone`. */
export function describeAssetFilter(filter: AssetFilter, records: RecordIndex): string {
  if (filter.kind === 'all') return 'All assets';

  if (filter.kind === 'shape') {
    const shape = records.findRecord('shape', filter.shapeId);
    return shape && !shape.deleted ? `In ${shape.name}` : 'In a deleted shape';
  }

  const { assetIds } = filter;
  const onlyAsset = assetIds.length === 1 && records.findRecord('asset', assetIds[0] ?? '');
  return onlyAsset ? (onlyAsset.code ?? onlyAsset.name) : formatCount(assetIds.length, 'asset');
}
