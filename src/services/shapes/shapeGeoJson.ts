import type { Feature, Geometry } from 'geojson';

import { buildPathOutline, buildRingOutline, listCircleVertices } from '@/services/geo/outline';
import { buildFeature } from '@/services/map/geojson';
import {
  measureShape,
  MIN_POLYGON_VERTEX_COUNT,
  type ShapeGeometry,
} from '@/services/shapes/measureShape';
import type { LngLat } from '@/types/geo';
import type { Shape } from '@/types/records';

/** The exported form of a shape. `lengthM` is the perimeter of a polygon or circle. */
export function buildShapeFeature(shape: Shape): Feature {
  const { id, name, kind, coords, radiusM } = shape;
  const { figures } = measureShape(shape);

  return buildFeature(buildGeoJsonGeometry(shape), {
    id,
    name,
    kind,
    lengthM: figures?.lengthM ?? null,
    areaM2: figures?.areaM2 ?? null,
    ...(kind === 'circle' && { center: coords[0], radiusM }),
  });
}

/** A circle becomes a polygon, and a polygon with too few vertices becomes a line or a point. */
export function buildGeoJsonGeometry(geometry: ShapeGeometry): Geometry {
  const vertices = listBoundaryVertices(geometry);
  if (vertices.length < 2) return { type: 'MultiPoint', coordinates: vertices };

  return geometry.kind === 'line' || vertices.length < MIN_POLYGON_VERTEX_COUNT
    ? { type: 'LineString', coordinates: buildPathOutline(vertices) }
    : { type: 'Polygon', coordinates: [buildRingOutline(vertices)] };
}

export function listBoundaryVertices({ kind, coords, radiusM }: ShapeGeometry): LngLat[] {
  const [center] = coords;
  return kind === 'circle' && center && radiusM ? listCircleVertices(center, radiusM) : coords;
}
