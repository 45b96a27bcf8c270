import { buildShapeFeature } from '@/services/shapes/shapeGeoJson';
import { buildShape } from '@dev/testing/builders';
import { buildCrossedRing, buildHectare } from '@dev/testing/geometry';

const POLYGON = buildShape({
  name: 'Block A',
  kind: 'polygon',
  coords: buildHectare(),
  radiusM: null,
});

it('exports a polygon as a closed ring', () => {
  expect(buildShapeFeature(POLYGON).geometry).toEqual({
    type: 'Polygon',
    coordinates: [[...buildHectare(), [0, 0]]],
  });
});

it('exports a line as a LineString', () => {
  expect(buildShapeFeature({ ...POLYGON, kind: 'line' }).geometry).toEqual({
    type: 'LineString',
    coordinates: buildHectare(),
  });
});

it('exports the name and the figures', () => {
  expect(buildShapeFeature(POLYGON).properties).toMatchObject({
    name: 'Block A',
    lengthM: expect.closeTo(400),
    areaM2: expect.closeTo(10_000),
  });
});

it('exports a circle as a polygon with its exact centre, radius and area', () => {
  expect(buildShapeFeature(buildShape({ coords: [[145, -36]], radiusM: 100 }))).toMatchObject({
    geometry: { type: 'Polygon' },
    properties: { center: [145, -36], radiusM: 100, areaM2: expect.closeTo(31_415.93) },
  });
});

it('exports no area for a polygon whose edges cross', () => {
  expect(
    buildShapeFeature({ ...POLYGON, coords: buildCrossedRing() }).properties?.areaM2,
  ).toBeNull();
});
