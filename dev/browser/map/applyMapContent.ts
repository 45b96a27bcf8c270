import { isEqual } from 'es-toolkit';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';

import type { MapSource, MapViewProps } from '@/types/mapAdapters';
import { buildValleyLayers, VALLEY_SOURCE_ID } from '@dev/browser/map/valleyLayers';

/** Served from `dev/public`. MapLibre's worker fetches it, off the main thread like a phone's tiles. */
const VALLEY_URL = '/alder-valley.json';

export type MapContent = Pick<MapViewProps, 'baseLayer' | 'colorScheme' | 'sources'>;

/**
 * Applies the difference between `previous` and `content` to a loaded map. Data is compared by
 * value: a repaint for each repeated GPS fix would keep a software renderer permanently busy.
 */
export function applyMapContent(
  map: MapLibreMap,
  { baseLayer, colorScheme, sources }: MapContent,
  previous: MapContent | null,
): void {
  if (!previous) map.addSource(VALLEY_SOURCE_ID, { type: 'geojson', data: VALLEY_URL });

  const previousSources = previous?.sources ?? [];
  const hasNewBase = previous?.baseLayer !== baseLayer || previous.colorScheme !== colorScheme;
  const hasNewLayers =
    hasNewBase || !isEqual(sources.map(getDefinition), previousSources.map(getDefinition));

  if (hasNewLayers) listLayers(previousSources).forEach(({ id }) => map.removeLayer(id));
  if (hasNewBase) {
    map.getLayersOrder().forEach((layerId) => map.removeLayer(layerId));
    buildValleyLayers(baseLayer, colorScheme).forEach((layer) => map.addLayer(layer));
  }
  updateSources(map, sources, previousSources);
  if (hasNewLayers) listLayers(sources).forEach((layer) => map.addLayer(layer));
}

function updateSources(
  map: MapLibreMap,
  sources: readonly MapSource[],
  previousSources: readonly MapSource[],
): void {
  for (const { id, cluster } of previousSources) {
    const isReusable = sources.some((other) => other.id === id && isEqual(other.cluster, cluster));
    if (!isReusable) map.removeSource(id);
  }

  for (const { id, data, cluster } of sources) {
    const source = map.getSource<GeoJSONSource>(id);
    if (!source) {
      const clusterOptions = cluster && {
        cluster: true,
        clusterRadius: cluster.radius,
        clusterMaxZoom: cluster.maxZoom,
      };
      map.addSource(id, { type: 'geojson', data, ...clusterOptions });
    } else if (!isEqual(previousSources.find((other) => other.id === id)?.data, data)) {
      void source.setData(data);
    }
  }
}

function getDefinition({ id, cluster, layers }: MapSource): Omit<MapSource, 'data'> {
  return { id, cluster, layers };
}

function listLayers(sources: readonly MapSource[]): LayerSpecification[] {
  return sources.flatMap(({ id, layers }) =>
    layers.map((layer) => ({ ...layer, source: id }) as LayerSpecification),
  );
}
