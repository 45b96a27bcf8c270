import { measureShape, type ShapeGeometry } from '@/services/shapes/measureShape';
import { buildCrossedRing, buildHectare, buildPosition } from '@dev/testing/geometry';

const POLYGON: ShapeGeometry = { kind: 'polygon', coords: buildHectare(), radiusM: null };

it('gives a polygon its area and its closed perimeter', () => {
  expect(measureShape(POLYGON).figures).toEqual({
    areaM2: expect.closeTo(10_000),
    lengthM: expect.closeTo(400),
  });
});

it('gives a circle π r² and its circumference', () => {
  const { figures } = measureShape({ kind: 'circle', coords: [[0, 0]], radiusM: 100 });

  expect(figures).toEqual({ areaM2: expect.closeTo(31_415.93), lengthM: expect.closeTo(628.32) });
});

it('gives a line a length and no area, even if it crosses itself', () => {
  const { figures } = measureShape({ kind: 'line', coords: buildCrossedRing(), radiusM: null });

  expect(figures).toEqual({ areaM2: null, lengthM: expect.closeTo(100 + 200 * Math.SQRT2) });
});

it.each<[string, Partial<ShapeGeometry>, string]>([
  ['a line of 1 vertex', { kind: 'line', coords: [[0, 0]] }, 'incompleteLine'],
  ['a polygon of 2 vertices', { coords: buildHectare().slice(2) }, 'incompletePolygon'],
  [
    'a polygon of 2 distinct vertices',
    { coords: [[0, 0], buildPosition(9, 0), [0, 0]] },
    'incompletePolygon',
  ],
  ['a polygon whose edges cross', { coords: buildCrossedRing() }, 'crossingEdges'],
  [
    'a polygon around the equator',
    { coords: [0, 120, -120].map((lng) => [lng, 0]) },
    'exceedsHemisphere',
  ],
  ['a circle with a negative radius', { kind: 'circle', radiusM: -5 }, 'incompleteCircle'],
])('gives %s an error and no figures', (_name, overrides, expectedError) => {
  const { error, figures } = measureShape({ ...POLYGON, ...overrides });

  expect(error).toBe(expectedError);
  expect(figures).toBeUndefined();
});
