import { unprojectPoint } from '@/services/geo/projection';
import { buildFeature, buildPointFeature } from '@/services/map/geojson';
import { resolveTap } from '@/services/map/resolveTap';
import { buildViewport } from '@dev/testing/mapBuilders';

const VIEWPORT = buildViewport({ width: 400, height: 600 });
const SHAPE = buildFeature({ type: 'LineString', coordinates: [] }, { id: 'shape' });

function buildMarker(offsetPx: number, properties: object) {
  return buildPointFeature(unprojectPoint({ x: 200 + offsetPx, y: 300 }, VIEWPORT), properties);
}

const tapCenter = (...features: (typeof SHAPE)[]) =>
  resolveTap(features, VIEWPORT.center, VIEWPORT);

it('picks the marker that is clearly nearest', () => {
  const target = tapCenter(buildMarker(16, { id: 'far' }), buildMarker(1, { id: 'near' }));

  expect(target).toEqual({ kind: 'records', ids: ['near'] });
});

it('lists overlapping markers, nearest first', () => {
  const target = tapCenter(buildMarker(5, { id: 'far' }), buildMarker(1, { id: 'near' }));

  expect(target).toEqual({ kind: 'records', ids: ['near', 'far'] });
});

it('prefers a marker to the shape under it', () => {
  expect(tapCenter(SHAPE, buildMarker(9, { id: 'asset' }))).toMatchObject({ ids: ['asset'] });
});

it('lists a shape once when both its fill and its outline are hit', () => {
  expect(tapCenter(SHAPE, SHAPE)).toMatchObject({ ids: ['shape'] });
});

it('recognises a cluster', () => {
  expect(tapCenter(buildMarker(3, { point_count: 40 })).kind).toBe('cluster');
});
