import { buildDrawingSources } from '@/services/shapes/drawingSource';
import { buildDrawing, buildHectare, buildPosition } from '@dev/testing/geometry';

it('has no features for an empty drawing', () => {
  const { fill, outline } = buildDrawingSources(buildDrawing(), null);

  expect([...fill.data.features, ...outline.data.features]).toEqual([]);
});

it('draws the selected vertex as the active handle', () => {
  const { outline } = buildDrawingSources(buildDrawing({ vertices: buildHectare() }), 1);

  const handle = outline.data.features.find(
    ({ properties }) => properties?.role === 'activeHandle',
  );
  expect(handle?.geometry).toEqual({ type: 'Point', coordinates: buildPosition(100, 0) });
});
