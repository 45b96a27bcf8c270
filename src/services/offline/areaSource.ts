import { buildFeature, buildFeatureCollection } from '@/services/map/geojson';
import { toBoundsRing } from '@/services/map/viewport';
import type { Bounds } from '@/types/geo';
import type { MapSource } from '@/types/mapAdapters';

/** The outline of an offline area. */
export function buildAreaSource(bounds: Bounds, color: string): MapSource {
  const outline = buildFeature({ type: 'Polygon', coordinates: [toBoundsRing(bounds)] });
  return {
    id: 'offline-area',
    data: buildFeatureCollection([outline]),
    layers: [
      { id: 'offline-area-outline', type: 'line', paint: { 'line-color': color, 'line-width': 3 } },
    ],
  };
}
