import { validate } from '@mapbox/mapbox-gl-style-spec';

import {
  buildPlainStyle,
  DARK_CONTOUR_LAYER,
  IMAGERY_DIMMING_LAYER,
  TERRAIN_SOURCE_URL,
} from '@/services/map/baseStyles';
import { buildHeatmapFeatures, buildHeatmapSource } from '@/services/map/heatmapSource';
import type { MapSource } from '@/types/mapAdapters';
import { listExampleSources } from '@dev/testing/exampleMapSources';

function listStyleErrors(style: object): string[] {
  return validate(JSON.stringify(style)).map(({ message }) => message);
}

function listSourceErrors({ id, data, cluster, layers }: MapSource): string[] {
  const clusterOptions = cluster && {
    cluster: true,
    clusterRadius: cluster.radius,
    clusterMaxZoom: cluster.maxZoom,
  };
  return listStyleErrors({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: { [id]: { type: 'geojson', data, ...clusterOptions } },
    layers: layers.map((layer) => ({ ...layer, source: id })),
  });
}

it.each(listExampleSources())('source $id follows the Mapbox style specification', (source) => {
  expect(listSourceErrors(source)).toEqual([]);
});

it.each(['light', 'dark'] as const)('the plain %s style follows the specification', (scheme) => {
  expect(listStyleErrors(buildPlainStyle(scheme))).toEqual([]);
});

it.each([IMAGERY_DIMMING_LAYER, DARK_CONTOUR_LAYER])(
  'layer $id follows the specification',
  (layer) => {
    const sources = { [DARK_CONTOUR_LAYER.source]: { type: 'vector', url: TERRAIN_SOURCE_URL } };

    expect(listStyleErrors({ version: 8, sources, layers: [layer] })).toEqual([]);
  },
);

it('reports a heatmap whose scale has no range', () => {
  expect(listSourceErrors(buildHeatmapSource(buildHeatmapFeatures([]), 5, 5))).not.toEqual([]);
});

it('draws the heatmap with a radius of 20 px', () => {
  const { layers } = buildHeatmapSource(buildHeatmapFeatures([]), 0, 1);

  expect(layers).toMatchObject([{ paint: { 'heatmap-radius': 20 } }]);
});
