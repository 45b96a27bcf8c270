import { validate } from '@mapbox/mapbox-gl-style-spec';

import { buildHandleSource, buildOutlineSource } from '@/services/shapes/drawingSource';
import { buildShapeSource } from '@/services/shapes/shapeSource';
import { buildShape } from '@dev/testing/builders';
import {
  buildCircleDrawing,
  buildDrawing,
  buildHectare,
  buildPosition,
} from '@dev/testing/geometry';

it.each([
  buildOutlineSource(buildCircleDrawing(100)),
  buildHandleSource(buildCircleDrawing(100), null),
  buildShapeSource([buildShape()]),
])('builds the $id source as a valid Mapbox style', ({ id, data, layers }) => {
  const style = {
    version: 8,
    sources: { [id]: { type: 'geojson', data } },
    layers: layers.map((layer) => ({ ...layer, source: id })),
  };

  expect(validate(JSON.stringify(style))).toEqual([]);
});

it('has no outline for an empty drawing', () => {
  expect(buildOutlineSource(buildDrawing()).data.features).toEqual([]);
});

it('draws the selected vertex as the active handle', () => {
  const { features } = buildHandleSource(buildDrawing({ vertices: buildHectare() }), 1).data;

  expect(features.find(({ properties }) => properties?.role === 'activeHandle')?.geometry).toEqual({
    type: 'Point',
    coordinates: buildPosition(100, 0),
  });
});
