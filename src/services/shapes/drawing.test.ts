import { MAX_RECORD_BYTES, MAX_SHAPE_VERTEX_COUNT } from '@/constants/limits';
import {
  appendVertex,
  createDrawing,
  findUnsavedPath,
  getGeometry,
  moveRadiusHandle,
  type Drawing,
} from '@/services/shapes/drawing';
import type { ShapeGeometry } from '@/services/shapes/measureShape';
import { encodeJson } from '@/utils/bytes';
import { buildShape } from '@dev/testing/builders';
import {
  buildCircleDrawing,
  buildDrawing,
  buildHectare,
  buildPosition,
} from '@dev/testing/geometry';

it.each<ShapeGeometry>([
  { kind: 'line', coords: buildHectare(), radiusM: null },
  { kind: 'polygon', coords: buildHectare(), radiusM: null },
  { kind: 'circle', coords: [[145, -36]], radiusM: 200 },
])('preserves the geometry of a $kind that is opened for editing', (geometry) => {
  expect(getGeometry(createDrawing(geometry))).toEqual(geometry);
});

it('keeps 5,000 vertices of the longest coordinates within the record limit', () => {
  let drawing: Drawing = buildDrawing();
  while (drawing.vertices.length < MAX_SHAPE_VERTEX_COUNT) {
    drawing = appendVertex(drawing, [-179.12345678912345, -89.12345678912345]);
  }

  expect(encodeJson(buildShape(getGeometry(drawing))).length).toBeLessThan(MAX_RECORD_BYTES);
});

it.each([
  { distanceM: 123.456, expectedRadiusM: 123.46 },
  { distanceM: 0, expectedRadiusM: 0.01 },
  { distanceM: 900_000, expectedRadiusM: 500_000 },
])(
  'sets a radius of $expectedRadiusM m for a handle at $distanceM m',
  ({ distanceM, expectedRadiusM }) => {
    const { circle } = moveRadiusHandle(buildCircleDrawing(100), buildPosition(distanceM, 0));

    expect(circle?.radiusM).toBe(expectedRadiusM);
  },
);

it('finds the polygon that saving a circle would lose', () => {
  const drawing = { ...buildCircleDrawing(100), vertices: buildHectare() };

  expect(findUnsavedPath(drawing)).toEqual(buildDrawing({ vertices: buildHectare() }));
});
