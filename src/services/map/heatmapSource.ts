import type { FeatureCollection } from 'geojson';

import { buildFeatureCollection, buildPointFeature } from '@/services/map/geojson';
import type { HeatmapSite } from '@/services/map/heatmap';
import { HEATMAP_COLORS, HEATMAP_EDGE_COLOR } from '@/theme/mapColors';
import type { MapSource } from '@/types/mapAdapters';

const RADIUS_PX = 20;
/** The weight of the lowest value. Above zero, so a sampled site differs from an unsampled one. */
const MIN_WEIGHT = 0.12;
/** Cancels the Gaussian kernel's coefficient, so a site's centre has its colour in the legend. */
const INTENSITY = Math.sqrt(2 * Math.PI);

const COLOR_STOPS = HEATMAP_COLORS.flatMap((color, index) => [
  MIN_WEIGHT + ((1 - MIN_WEIGHT) * index) / (HEATMAP_COLORS.length - 1),
  color,
]);

export function buildHeatmapFeatures(sites: readonly HeatmapSite[]): FeatureCollection {
  return buildFeatureCollection(
    sites.map(({ position, value }) => buildPointFeature(position, { value })),
  );
}

/** The layer normalises the values, so a pan changes one paint property and none of `data`. */
export function buildHeatmapSource(
  data: FeatureCollection,
  minValue: number,
  maxValue: number,
): MapSource {
  const weightStops = [minValue, MIN_WEIGHT, maxValue, 1];
  const colorStops = [0, HEATMAP_EDGE_COLOR, ...COLOR_STOPS];
  const paint = {
    'heatmap-weight': ['interpolate', ['linear'], ['get', 'value'], ...weightStops],
    'heatmap-color': ['interpolate', ['linear'], ['heatmap-density'], ...colorStops],
    'heatmap-radius': RADIUS_PX,
    'heatmap-intensity': INTENSITY,
    'heatmap-opacity': 0.9,
  };
  return { id: 'heatmap', data, layers: [{ id: 'heatmap', type: 'heatmap', paint }] };
}
