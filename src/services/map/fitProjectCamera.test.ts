import { projectPosition } from '@/services/geo/projection';
import { fitProjectCamera } from '@/services/map/fitProjectCamera';
import type { LngLat, ScreenPoint } from '@/types/geo';
import { buildPosition } from '@dev/testing/geometry';

const MAP_SIZE = { width: 400, height: 600 };

/** Fits the origin and `position`, and returns where `position` is drawn. */
function getFittedPoint(position: LngLat, bottomInsetPx = 0): ScreenPoint {
  const camera = fitProjectCamera([[0, 0], position], MAP_SIZE, bottomInsetPx);
  return projectPosition(position, { ...camera, ...MAP_SIZE });
}

it('uses the full width for a project that lies below the toolbars', () => {
  expect(getFittedPoint(buildPosition(-1000, 100)).x).toBeCloseTo(36);
});

it.each([
  { side: 'left', eastM: -1000, expectedX: 76 },
  { side: 'right', eastM: 1000, expectedX: 324 },
])('keeps a corner marker clear of the $side toolbar', ({ eastM, expectedX }) => {
  expect(getFittedPoint(buildPosition(eastM, 1000)).x).toBeCloseTo(expectedX);
});

it('keeps the southernmost marker above the bottom inset', () => {
  expect(getFittedPoint(buildPosition(0, -1000), 100).y).toBeLessThan(500);
});
