import { buildPathOutline } from '@/services/geo/outline';
import { buildFeature, buildFeatureCollection } from '@/services/map/geojson';
import type { ThemeColors } from '@/theme/colors';
import type { LngLat } from '@/types/geo';
import type { MapLayer, MapSource } from '@/types/mapAdapters';

/** The great-circle line to `destination`. Empty without `origin`. */
export function buildRouteSource(
  origin: LngLat | null,
  destination: LngLat,
  colors: ThemeColors,
): MapSource {
  const line =
    origin &&
    buildFeature({
      type: 'LineString',
      coordinates: buildPathOutline([origin, destination]),
    });

  return {
    id: 'route',
    data: buildFeatureCollection(line ? [line] : []),
    layers: [
      buildLineLayer('route-casing', colors.surface, 8),
      buildLineLayer('route-line', colors.primary, 4),
    ],
  };
}

function buildLineLayer(id: string, color: string, widthPx: number): MapLayer {
  return {
    id,
    type: 'line',
    layout: { 'line-cap': 'round' },
    paint: { 'line-color': color, 'line-width': widthPx },
  };
}
