import { buildFeatureCollection, buildPointFeature } from '@/services/map/geojson';
import { MARKER_RING_COLOR } from '@/theme/colors';
import type { MapLayer, MapSource } from '@/types/mapAdapters';

export interface MapPoint {
  lat: number;
  lng: number;
  color: string;
}

/** Plain markers with a white ring, without clusters or labels. */
export function buildPointSource(
  id: string,
  points: readonly MapPoint[],
  radiusPx: number,
): MapSource {
  return {
    id,
    data: buildFeatureCollection(
      points.map(({ lng, lat, color }) => buildPointFeature([lng, lat], { color })),
    ),
    layers: [buildPointLayer(`${id}-markers`, radiusPx)],
  };
}

/** Draws each feature in the colour of its `color` property. */
export function buildPointLayer(id: string, radiusPx: number): MapLayer {
  return {
    id,
    type: 'circle',
    paint: {
      'circle-radius': radiusPx,
      'circle-color': ['get', 'color'],
      'circle-stroke-color': MARKER_RING_COLOR,
      'circle-stroke-width': radiusPx / 4,
    },
  };
}
