import { recordWalkFix } from '@/services/shapes/boundaryWalk';
import type { LocationFix } from '@/types/locationAdapters';
import { buildDrawing, buildPosition, toMeters } from '@dev/testing/geometry';

const SPACING_M = 10;
const STARTED_DRAWING = buildDrawing({ vertices: [[0, 0]] });

function buildFix(eastM: number, accuracyM = 3): LocationFix {
  const [lng, lat] = buildPosition(eastM, 0);
  return { lng, lat, accuracyM, timestamp: 0 };
}

it('records the first fix', () => {
  expect(recordWalkFix(buildDrawing(), buildFix(2), SPACING_M).vertices.map(toMeters)).toEqual([
    [2, 0],
  ]);
});

it('records a fix beyond the spacing', () => {
  expect(recordWalkFix(STARTED_DRAWING, buildFix(10.1), SPACING_M).vertices).toHaveLength(2);
});

it('skips a fix within the spacing', () => {
  expect(recordWalkFix(STARTED_DRAWING, buildFix(9.9), SPACING_M)).toBe(STARTED_DRAWING);
});

it('skips a fix with an accuracy worse than 15 m', () => {
  expect(recordWalkFix(STARTED_DRAWING, buildFix(50, 16), SPACING_M)).toBe(STARTED_DRAWING);
});
