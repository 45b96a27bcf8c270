/** Test geometry on the equator, where a degree has the same length on both axes. */
import { range } from 'es-toolkit';

import { wrapLongitude } from '@/services/geo/coordinates';
import type { Viewport } from '@/services/geo/projection';
import { createEmptyDrawing, type Drawing } from '@/services/shapes/drawing';
import type { LngLat } from '@/types/geo';
import type { MapPress } from '@/types/mapAdapters';
import type { Asset } from '@/types/records';
import { buildAsset } from '@dev/testing/builders';

const EQUATOR_LENGTH_M = 2 * Math.PI * 6_371_008.8;
const METERS_PER_DEGREE = EQUATOR_LENGTH_M / 360;

/** One pixel is one metre, and `[0, 0]` is at the screen point (200, 200). */
export const METER_VIEWPORT: Viewport = {
  center: [0, 0],
  zoom: Math.log2(EQUATOR_LENGTH_M / 512),
  headingDeg: 0,
  width: 400,
  height: 400,
};

export function buildPosition(eastM: number, northM: number, originLng = 0): LngLat {
  return [wrapLongitude(originLng + eastM / METERS_PER_DEGREE), northM / METERS_PER_DEGREE];
}

/** The inverse of `buildPosition`, in whole metres. Adding 0 turns −0 into 0. */
export function toMeters([lng, lat]: LngLat): number[] {
  return [lng, lat].map((degrees) => Math.round(degrees * METERS_PER_DEGREE) + 0);
}

/** A 100 m square with its south-west corner at the origin, counter-clockwise. */
export function buildHectare(): LngLat[] {
  return [
    buildPosition(0, 0),
    buildPosition(100, 0),
    buildPosition(100, 100),
    buildPosition(0, 100),
  ];
}

/** The corners of `buildHectare` in an order that makes two edges cross. */
export function buildCrossedRing(): LngLat[] {
  return [
    buildPosition(0, 0),
    buildPosition(100, 100),
    buildPosition(100, 0),
    buildPosition(0, 100),
  ];
}

export function buildRegularRing(vertexCount: number, radiusM: number, originLng = 0): LngLat[] {
  return range(vertexCount).map((index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return buildPosition(radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad), originLng);
  });
}

export function buildAssetAt([lng, lat]: LngLat, overrides: Partial<Asset> = {}): Asset {
  return buildAsset({ lng, lat, ...overrides });
}

export function buildDrawing(overrides: Partial<Drawing> = {}): Drawing {
  return { ...createEmptyDrawing('polygon'), ...overrides };
}

export function buildCircleDrawing(radiusM: number): Drawing {
  return buildDrawing({
    tool: 'circle',
    circle: { center: [0, 0], radiusM, handleBearingDeg: 90 },
  });
}

/** A press of a map that shows `METER_VIEWPORT`. */
export function buildMapPress(eastM: number, northM: number): MapPress {
  return { position: buildPosition(eastM, northM), point: { x: 200 + eastM, y: 200 - northM } };
}
