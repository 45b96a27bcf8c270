import { projectPosition } from '@/services/geo/projection';
import {
  containsPosition,
  fitCameraInside,
  getViewportBounds,
  intersectsBounds,
} from '@/services/map/viewport';
import { buildViewport } from '@dev/testing/mapBuilders';

it('keeps west below east across the antimeridian', () => {
  // At zoom 0 the world is 512 px wide, so 128 px span 90°.
  const [west, , east] = getViewportBounds(
    buildViewport({ center: [170, 0], zoom: 0, width: 128 }),
  );

  expect([west, east]).toEqual([expect.closeTo(125), expect.closeTo(215)]);
});

it('finds a position inside bounds that cross the antimeridian', () => {
  expect(containsPosition([179, -18, 181, -16], [-179.5, -17])).toBe(true);
});

it('finds an intersection across the antimeridian', () => {
  expect(intersectsBounds([179, -18, 181, -16], [-179.5, -17, -170, -10])).toBe(true);
});

it('centres a position in the part of the map that is not covered', () => {
  const size = { width: 400, height: 600 };

  const camera = fitCameraInside([[145.35, -36.42]], size, { top: 200 });

  expect(projectPosition([145.35, -36.42], { ...camera, ...size }).y).toBeCloseTo(400);
});
