import { validate } from '@mapbox/mapbox-gl-style-spec';

import { buildHeatmapFeatures, buildHeatmapSource } from '@/services/map/heatmapSource';
import type { MapSource } from '@/types/mapAdapters';
import { listExampleSources } from '@dev/testing/exampleMapSources';

function listStyleErrors({ id, data, cluster, layers }: MapSource): string[] {
  const clusterOptions = cluster && {
    cluster: true,
    clusterRadius: cluster.radius,
    clusterMaxZoom: cluster.maxZoom,
  };
  const style = {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: { [id]: { type: 'geojson', data, ...clusterOptions } },
    layers: layers.map((layer) => ({ ...layer, source: id })),
  };
  return validate(JSON.stringify(style)).map(({ message }) => message);
}

it.each(listExampleSources())('source $id follows the Mapbox style specification', (source) => {
  expect(listStyleErrors(source)).toEqual([]);
});

it('reports a heatmap whose scale has no range', () => {
  expect(listStyleErrors(buildHeatmapSource(buildHeatmapFeatures([]), 5, 5))).not.toEqual([]);
});

it('draws the heatmap with a radius of 20 px', () => {
  const { layers } = buildHeatmapSource(buildHeatmapFeatures([]), 0, 1);

  expect(layers).toMatchObject([{ paint: { 'heatmap-radius': 20 } }]);
});
