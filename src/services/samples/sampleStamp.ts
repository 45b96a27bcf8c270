import { minutesToMilliseconds } from 'date-fns';

import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { toLngLat } from '@/services/geo/coordinates';
import { formatRoundedDistance } from '@/services/geo/formatPosition';
import { getDistanceM } from '@/services/geo/measurement';
import type { UnitSystem } from '@/types/geo';
import type { LocationFix } from '@/types/locationAdapters';
import type { Asset, RecordPosition, Sample } from '@/types/records';
import { formatDate } from '@/utils/formatDate';

const MAX_ASSET_DISTANCE_M = 100;

export type SampleStamp = Pick<Sample, keyof RecordPosition | 'takenAt' | 'utcOffsetMinutes'>;

/** A reason to ask the user before saving. */
export type StampWarning = { kind: 'noFix' } | { kind: 'farFromAsset'; distanceM: number };

/** `fix` is the latest fresh fix. Without one, the stamp takes the asset's position. */
export function buildStamp(asset: Asset, fix: LocationFix | null, nowMs: number): SampleStamp {
  const { lat, lng } = fix ?? asset;
  return {
    lat,
    lng,
    accuracyM: fix?.accuracyM ?? NO_FIX_ACCURACY_M,
    takenAt: nowMs,
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(nowMs),
  };
}

export function findStampWarning(position: RecordPosition, asset: Asset): StampWarning | null {
  if (position.accuracyM === NO_FIX_ACCURACY_M) return { kind: 'noFix' };

  const distanceM = getAssetDistanceM(position, asset);
  return distanceM > MAX_ASSET_DISTANCE_M ? { kind: 'farFromAsset', distanceM } : null;
}

interface StampRequest {
  asset: Asset;
  findFreshFix: () => LocationFix | null;
  confirmWarning: (warning: StampWarning) => Promise<boolean>;
}

/**
 * Returns the stamp for a save, or null if the user declines a warning. A dialog can stay open for
 * minutes, so the stamp is taken again after each answer.
 */
export async function takeConfirmedStamp(
  request: StampRequest,
  confirmedKind?: StampWarning['kind'],
): Promise<SampleStamp | null> {
  const stamp = buildStamp(request.asset, request.findFreshFix(), Date.now());
  const warning = findStampWarning(stamp, request.asset);
  if (!warning || warning.kind === confirmedKind) return stamp;

  return (await request.confirmWarning(warning)) ? takeConfirmedStamp(request, warning.kind) : null;
}

/** Examples: `4 m from asset`, `Asset’s position`. */
export function describeStampOrigin(stamp: SampleStamp, asset: Asset, units: UnitSystem): string {
  if (stamp.accuracyM === NO_FIX_ACCURACY_M) return 'Asset’s position';
  return `${formatRoundedDistance(getAssetDistanceM(stamp, asset), units)} from asset`;
}

/**
 * The time on the collector's clock, such as `9 Jan 2027, 09:12:04`. The UTC offset follows if the
 * reader's differs.
 */
export function formatStampTime({ takenAt, utcOffsetMinutes }: SampleStamp): string {
  const shifted = new Date(takenAt + minutesToMilliseconds(utcOffsetMinutes));
  const day = new Date(shifted.getUTCFullYear(), shifted.getUTCMonth(), shifted.getUTCDate());
  const text = `${formatDate(day)}, ${shifted.toISOString().slice(11, 19)}`;

  const isDeviceOffset = utcOffsetMinutes === getDeviceUtcOffsetMinutes(takenAt);
  return isDeviceOffset ? text : `${text} (${formatUtcOffset(utcOffsetMinutes)})`;
}

export function getAssetDistanceM(position: RecordPosition, asset: Asset): number {
  return getDistanceM(toLngLat(position), toLngLat(asset));
}

function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.trunc(Math.abs(offsetMinutes) / 60);
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}:${minutes}`;
}

function getDeviceUtcOffsetMinutes(instantMs: number): number {
  return -new Date(instantMs).getTimezoneOffset();
}
