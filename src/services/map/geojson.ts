import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';

import type { LngLat } from '@/types/geo';

export function buildFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function buildPointFeature(
  coordinates: LngLat,
  properties: GeoJsonProperties = {},
): Feature {
  return buildFeature({ type: 'Point', coordinates }, properties);
}

export function buildFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
