import { isEqual } from 'es-toolkit';
import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';

import type { MapViewProps } from '@/types/mapAdapters';
import valley from '@dev/browser/map/alder-valley.json';
import { buildValleyLayers, VALLEY_SOURCE_ID } from '@dev/browser/map/valleyLayers';

export type MapContent = Pick<MapViewProps, 'baseLayer' | 'colorScheme' | 'sources'>;

/** Applies the difference between `previous` and `content` to a loaded map. */
export function applyMapContent(
  map: MapLibreMap,
  content: MapContent,
  previous: MapContent | null,
): void {
  if (!previous)
    map.addSource(VALLEY_SOURCE_ID, { type: 'geojson', data: valley as FeatureCollection });

  for (const { id, data, cluster } of content.sources) {
    const source = map.getSource<GeoJSONSource>(id);
    if (!source) {
      const clusterOptions = cluster && {
        cluster: true,
        clusterRadius: cluster.radius,
        clusterMaxZoom: cluster.maxZoom,
      };
      map.addSource(id, { type: 'geojson', data, ...clusterOptions });
    } else if (previous?.sources.find((other) => other.id === id)?.data !== data) {
      void source.setData(data);
    }
  }

  const layers = buildLayers(content);
  if (previous && isEqual(layers, buildLayers(previous))) return;
  map.getLayersOrder().forEach((layerId) => map.removeLayer(layerId));
  layers.forEach((layer) => map.addLayer(layer));
}

function buildLayers({ baseLayer, colorScheme, sources }: MapContent): LayerSpecification[] {
  const appLayers = sources.flatMap(({ id, layers }) =>
    layers.map((layer) => ({ ...layer, source: id }) as LayerSpecification),
  );
  return [...buildValleyLayers(baseLayer, colorScheme), ...appLayers];
}
