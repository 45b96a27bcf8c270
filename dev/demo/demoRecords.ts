import { randomLcg } from 'd3-random';
import { addMinutes, setHours, startOfDay, subDays } from 'date-fns';
import { round } from 'es-toolkit';

import type { NewProject } from '@/services/projects/sendNewProject';
import type { LngLat } from '@/types/geo';
import type { Asset, Sample, Shape } from '@/types/records';
import { buildAsset, buildSample, buildShape } from '@dev/testing/builders';

const GPS_SCATTER_DEG = 0.00006;
const PROJECT_AGE_DAYS = 90;
const SHAPE_AGE_DAYS = 20;

export interface DemoProject extends NewProject {
  assets: Asset[];
  samples: Sample[];
  shapes: Shape[];
}

export const getRandom = randomLcg(0.42);

export function buildDemoAsset([lng, lat]: LngLat, overrides: Partial<Asset>): Asset {
  const createdAt = subDays(Date.now(), PROJECT_AGE_DAYS).getTime();
  return buildAsset({ lng: round(lng, 6), lat: round(lat, 6), createdAt, ...overrides });
}

export function buildDemoShape(overrides: Partial<Shape>): Shape {
  return buildShape({ createdAt: subDays(Date.now(), SHAPE_AGE_DAYS).getTime(), ...overrides });
}

/** A sample taken beside `asset` in working hours. `dayOffset` counts back from today, from 1. */
export function buildDemoSample(asset: Asset, dayOffset: number, values: Sample['values']): Sample {
  const takenAt = addMinutes(
    setHours(startOfDay(subDays(Date.now(), dayOffset)), 8),
    getRandom() * 8 * 60,
  );
  return buildSample({
    assetId: asset.id,
    values,
    lng: round(asset.lng + (getRandom() - 0.5) * GPS_SCATTER_DEG, 6),
    lat: round(asset.lat + (getRandom() - 0.5) * GPS_SCATTER_DEG, 6),
    accuracyM: Math.round(3 + getRandom() * 4),
    takenAt: takenAt.getTime(),
    utcOffsetMinutes: -takenAt.getTimezoneOffset(),
  });
}

export function formatCode(prefix: string, index: number): string {
  return `${prefix}-${String(index + 1).padStart(3, '0')}`;
}
