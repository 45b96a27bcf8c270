import { toLngLat } from '@/services/geo/coordinates';
import { buildFeatureCollection, buildPointFeature } from '@/services/map/geojson';
import { getMetersPerPixel } from '@/services/map/scaleBar';
import { MARKER_RING_COLOR, USER_LOCATION_COLOR } from '@/theme/colors';
import type { LocationFix } from '@/types/locationAdapters';
import type { MapLayer, MapSource } from '@/types/mapAdapters';

const MAX_ZOOM = 22;

const LAYERS: MapLayer[] = [
  {
    id: 'user-accuracy',
    type: 'circle',
    paint: {
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        MAX_ZOOM,
        ['get', 'radiusAtMaxZoomPx'],
      ],
      'circle-color': USER_LOCATION_COLOR,
      'circle-opacity': 0.12,
    },
  },
  {
    id: 'user-halo',
    type: 'circle',
    paint: { 'circle-radius': 18, 'circle-color': USER_LOCATION_COLOR, 'circle-opacity': 0.18 },
  },
  {
    id: 'user-position',
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': USER_LOCATION_COLOR,
      'circle-stroke-color': MARKER_RING_COLOR,
      'circle-stroke-width': 3,
    },
  },
];

export function buildUserLocationSource(fix: LocationFix | null): MapSource {
  const features = fix
    ? [buildPointFeature(toLngLat(fix), { radiusAtMaxZoomPx: getAccuracyRadiusPx(fix) })]
    : [];
  return { id: 'user-location', data: buildFeatureCollection(features), layers: LAYERS };
}

function getAccuracyRadiusPx({ lat, accuracyM }: LocationFix): number {
  return accuracyM / getMetersPerPixel(lat, MAX_ZOOM);
}
