import { extent, sum } from 'd3-array';

import { groupOverlapping } from '@/services/map/groupOverlapping';
import { containsPosition } from '@/services/map/viewport';
import type { Bounds, LngLat } from '@/types/geo';
import type { Asset, Sample, SampleField } from '@/types/records';

/** About 30 m: the GPS scatter of repeated visits to one asset. */
const SITE_RADIUS_DEG = 0.0003;
/** Removes floating-point error, which would otherwise make equal means span the whole ramp. */
const MEAN_DIGIT_COUNT = 10;
/** At this spacing, the 20 px kernels of many equal sites add up to about the weight of one. */
const MIN_SITE_SPACING_PX = 15;

/**
 * The samples taken at one position. A heatmap layer adds up overlapping points, so with a point per
 * sample an asset would look hotter just for being visited more often.
 */
export interface HeatmapSite {
  position: LngLat;
  sampleCount: number;
  /** The mean of the field or, without a field, `sampleCount`. */
  value: number;
}

/** The values at the two ends of the colour ramp. `maxValue` is always above `minValue`. */
export interface HeatmapScale {
  minValue: number;
  maxValue: number;
  sampleCount: number;
}

/** Returns null for sample density. Without a valid `fieldId`, it prefers an active field. */
export function resolveHeatmapField(
  numberFields: readonly SampleField[],
  fieldId: string | null | undefined,
): SampleField | null {
  if (fieldId === null) return null;
  return (
    numberFields.find(({ id }) => id === fieldId) ??
    numberFields.find(({ isArchived }) => !isArchived) ??
    numberFields[0] ??
    null
  );
}

/** Skips samples whose field is blank. A null `fieldId` counts samples. */
export function groupSamplesBySite(
  samples: readonly Sample[],
  assets: readonly Asset[],
  fieldId: string | null,
): HeatmapSite[] {
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const totals = new Map<string, { position: LngLat; sampleCount: number; total: number }>();

  for (const sample of samples) {
    const value = fieldId === null ? 1 : sample.values[fieldId];
    if (typeof value !== 'number') continue;

    const { id, lng, lat } = getSiteAnchor(sample, assetsById.get(sample.assetId));
    const site = totals.get(id);
    if (site) {
      site.sampleCount += 1;
      site.total += value;
    } else {
      totals.set(id, { position: [lng, lat], sampleCount: 1, total: value });
    }
  }

  return [...totals.values()].map(({ position, sampleCount, total }) => ({
    position,
    sampleCount,
    value: fieldId === null ? total : getMean(total, sampleCount),
  }));
}

/**
 * Merges the sites that overlap at `zoom` into the highest of them. The layer would otherwise add
 * them up, and draw a dense grid of empty traps hotter than an outbreak.
 */
export function mergeOverlappingSites(
  sites: readonly HeatmapSite[],
  zoom: number,
  fieldId: string | null,
): HeatmapSite[] {
  const highestFirst = [...sites].sort((site, other) => other.value - site.value);

  return groupOverlapping(highestFirst, zoom, MIN_SITE_SPACING_PX).map(({ position, items }) => {
    const sampleCount = sum(items, (site) => site.sampleCount);
    if (fieldId === null) return { position, sampleCount, value: sampleCount };

    const total = sum(items, (site) => site.value * site.sampleCount);
    return { position, sampleCount, value: getMean(total, sampleCount) };
  });
}

/** Normalises across the sites inside `bounds`, or across all sites if `bounds` is null. */
export function getHeatmapScale(
  sites: readonly HeatmapSite[],
  bounds: Bounds | null,
): HeatmapScale {
  const visibleSites = sites.filter(
    ({ position }) => !bounds || containsPosition(bounds, position),
  );
  const sampleCount = sum(visibleSites, (site) => site.sampleCount);
  const [minValue = 0, maxValue = 0] = extent(visibleSites, (site) => site.value);

  if (minValue < maxValue) return { minValue, maxValue, sampleCount };
  // Equal values are measured from zero, so a round of empty traps is drawn cold.
  if (maxValue === 0) return { minValue: 0, maxValue: 1, sampleCount };
  return { minValue: Math.min(0, minValue), maxValue: Math.max(0, maxValue), sampleCount };
}

function getMean(total: number, sampleCount: number): number {
  return Number((total / sampleCount).toPrecision(MEAN_DIGIT_COUNT));
}

/** A sample taken away from its asset keeps its own position, on a grid of `SITE_RADIUS_DEG`. */
function getSiteAnchor(
  { lng, lat }: Sample,
  asset: Asset | undefined,
): { id: string; lng: number; lat: number } {
  const isAtAsset =
    asset &&
    Math.abs(lng - asset.lng) <= SITE_RADIUS_DEG &&
    Math.abs(lat - asset.lat) <= SITE_RADIUS_DEG;
  if (isAtAsset) return asset;

  const id = `${Math.round(lng / SITE_RADIUS_DEG)},${Math.round(lat / SITE_RADIUS_DEG)}`;
  return { id, lng, lat };
}
