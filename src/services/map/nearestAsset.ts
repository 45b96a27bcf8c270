import { toLngLat, toRadians } from '@/services/geo/coordinates';
import { EARTH_RADIUS_M, getDistanceM } from '@/services/geo/measurement';
import type { LngLat } from '@/types/geo';
import type { Asset } from '@/types/records';

const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * toRadians(1);

/** Runs on every GPS fix, so it skips each asset whose latitude alone is too far away. */
export function findNearestAsset(assets: readonly Asset[], position: LngLat): Asset | undefined {
  let nearestAsset: Asset | undefined;
  let nearestDistanceM = Infinity;

  for (const asset of assets) {
    if (Math.abs(asset.lat - position[1]) * METERS_PER_LATITUDE_DEGREE >= nearestDistanceM)
      continue;

    const distanceM = getDistanceM(position, toLngLat(asset));
    if (distanceM < nearestDistanceM) {
      nearestAsset = asset;
      nearestDistanceM = distanceM;
    }
  }
  return nearestAsset;
}
