import { LENGTH_UNITS } from '@/constants/units';
import { toLngLat } from '@/services/geo/coordinates';
import { getDistanceM } from '@/services/geo/measurement';
import { appendVertex, type Drawing } from '@/services/shapes/drawing';
import { trimOvershoot } from '@/services/shapes/trimOvershoot';
import type { UnitSystem } from '@/types/geo';
import type { LocationFix } from '@/types/locationAdapters';

export const MAX_WALK_ACCURACY_M = 15;

/** In metres and in feet. */
const SPACINGS = {
  metric: [5, 10, 25, 50],
  imperial: [15, 30, 75, 150],
} as const;
const DEFAULT_SPACING_INDEX = 1;

export function listSpacingsM(units: UnitSystem): number[] {
  return SPACINGS[units].map((spacing) => spacing * LENGTH_UNITS[units].small.size);
}

export function getDefaultSpacingM(units: UnitSystem): number {
  return SPACINGS[units][DEFAULT_SPACING_INDEX] * LENGTH_UNITS[units].small.size;
}

export function isPoorFix({ accuracyM }: LocationFix): boolean {
  return accuracyM > MAX_WALK_ACCURACY_M;
}

/** Returns `drawing` itself if `fix` is poor, or closer than `spacingM` to the last vertex. */
export function recordWalkFix(drawing: Drawing, fix: LocationFix, spacingM: number): Drawing {
  const lastVertex = drawing.vertices.at(-1);
  const isTooClose = lastVertex && getDistanceM(lastVertex, toLngLat(fix)) < spacingM;
  return isPoorFix(fix) || isTooClose ? drawing : appendVertex(drawing, toLngLat(fix));
}

/** Records the distance since the last vertex, unless it is within the accuracy of `fix`. */
export function recordFinalFix(drawing: Drawing, fix: LocationFix): Drawing {
  return recordWalkFix(drawing, fix, fix.accuracyM);
}

/** Returns `drawing` itself unless it is a polygon that was walked past its start. */
export function closeBoundary(drawing: Drawing): Drawing {
  if (drawing.tool !== 'polygon') return drawing;

  const vertices = trimOvershoot(drawing.vertices);
  return vertices.length < drawing.vertices.length ? { ...drawing, vertices } : drawing;
}
