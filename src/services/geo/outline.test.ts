import { extent } from 'd3-array';

import { closeRing } from '@/services/geo/coordinates';
import { buildPathOutline, buildRingOutline, listCircleVertices } from '@/services/geo/outline';
import { buildHectare } from '@dev/testing/geometry';

it('keeps the vertices of short segments unchanged', () => {
  expect(buildPathOutline(buildHectare())).toEqual(buildHectare());
});

it('bends a long segment towards the pole, along the great circle', () => {
  const latitudes = buildPathOutline([
    [-45, 45],
    [45, 45],
  ]).map(([, lat]) => lat);

  // The arc's highest latitude is atan(√2).
  expect(Math.max(...latitudes)).toBeCloseTo(54.7356, 3);
});

it('keeps the longitudes of a circle on the antimeridian continuous', () => {
  const ring = buildRingOutline(listCircleVertices([179.9, 0], 111_195));

  expect(extent(ring, ([lng]) => lng)).toEqual([expect.closeTo(178.9), expect.closeTo(180.9)]);
});

it('reverses a clockwise ring', () => {
  const clockwiseRing = buildHectare().reverse();

  expect(buildRingOutline(clockwiseRing)).toEqual(closeRing(clockwiseRing).reverse());
});

it('closes a ring around a pole through that pole', () => {
  const ring = buildRingOutline(listCircleVertices([0, -89.9], 50_000));

  expect(ring.filter(([, lat]) => lat === -90)).toHaveLength(2);
  expect(ring.at(-1)).toEqual(ring[0]);
});
