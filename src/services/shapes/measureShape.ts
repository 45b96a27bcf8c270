import { closeRing, type Segment } from '@/services/geo/coordinates';
import {
  getCircleAreaM2,
  getCircumferenceM,
  getPathLengthM,
  getPolygonAreaM2,
} from '@/services/geo/measurement';
import { findCrossingEdges, fitsInHemisphere } from '@/services/geo/polygon';
import type { LngLat } from '@/types/geo';
import type { Shape } from '@/types/records';

export const MIN_POLYGON_VERTEX_COUNT = 3;

export type ShapeGeometry = Pick<Shape, 'kind' | 'coords' | 'radiusM'>;

export type ShapeError =
  | 'incompleteLine'
  | 'incompletePolygon'
  | 'incompleteCircle'
  | 'crossingEdges'
  | 'exceedsHemisphere';

export interface ShapeFigures {
  /** The length of a line, or the perimeter of a polygon or circle. */
  lengthM: number;
  /** Null for a line. */
  areaM2: number | null;
}

/** An invalid geometry has no figures, so no caller can show a wrong area. */
export type ShapeMeasurement =
  | { figures: ShapeFigures; error?: undefined; crossingEdges?: undefined }
  | { figures?: undefined; error: ShapeError; crossingEdges?: Segment[] };

// Geometries are immutable, and the area of 500 vertices takes about 20 ms on Hermes.
const measurementCache = new WeakMap<ShapeGeometry, ShapeMeasurement>();

/** The single source of the figures in the drawing panel, saved shapes and exports. */
export function measureShape(geometry: ShapeGeometry): ShapeMeasurement {
  const measurement = measurementCache.get(geometry) ?? computeMeasurement(geometry);
  measurementCache.set(geometry, measurement);
  return measurement;
}

function computeMeasurement({ kind, coords, radiusM }: ShapeGeometry): ShapeMeasurement {
  if (kind === 'circle') return measureCircle(radiusM ?? 0);
  return kind === 'line' ? measureLine(coords) : measurePolygon(coords);
}

function measureLine(coords: readonly LngLat[]): ShapeMeasurement {
  if (coords.length < 2) return { error: 'incompleteLine' };

  return { figures: { lengthM: getPathLengthM(coords), areaM2: null } };
}

function measurePolygon(coords: readonly LngLat[]): ShapeMeasurement {
  const distinctVertexCount = new Set(coords.map(String)).size;
  if (distinctVertexCount < MIN_POLYGON_VERTEX_COUNT) return { error: 'incompletePolygon' };
  if (!fitsInHemisphere(coords)) return { error: 'exceedsHemisphere' };

  const crossingEdges = findCrossingEdges(coords);
  if (crossingEdges) return { error: 'crossingEdges', crossingEdges };

  return {
    figures: { lengthM: getPathLengthM(closeRing(coords)), areaM2: getPolygonAreaM2(coords) },
  };
}

function measureCircle(radiusM: number): ShapeMeasurement {
  if (radiusM <= 0) return { error: 'incompleteCircle' };

  return { figures: { lengthM: getCircumferenceM(radiusM), areaM2: getCircleAreaM2(radiusM) } };
}
