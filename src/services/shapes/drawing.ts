/** The immutable content of the Draw and measure screen, and the edits to it. */
import { clamp, round } from 'es-toolkit';

import { toLngLat } from '@/services/geo/coordinates';
import { getBearingDeg, getDestination, getDistanceM } from '@/services/geo/measurement';
import { MIN_POLYGON_VERTEX_COUNT, type ShapeGeometry } from '@/services/shapes/measureShape';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/services/shapes/radius';
import type { LngLat } from '@/types/geo';
import type { Asset, ShapeKind } from '@/types/records';

/** About 0.1 mm. It keeps 5,000 vertices under 160 KB, within the limit of a record. */
const COORDINATE_DECIMAL_COUNT = 9;
/** A dragged radius has the precision that is shown, so π r² of that figure is the area shown. */
const RADIUS_DECIMAL_COUNT = 2;
const EAST_BEARING_DEG = 90;

export type Tool = ShapeKind | 'assets';

export interface Circle {
  center: LngLat;
  radiusM: number;
  handleBearingDeg: number;
}

/** Each tool keeps its own content, so switching tools loses nothing. */
export interface Drawing {
  tool: Tool;
  /** Shared by the line and polygon tools. */
  vertices: LngLat[];
  circle: Circle | null;
  /** Up to two assets, for the distance between them. */
  endpoints: Asset[];
}

export function createEmptyDrawing(tool: Tool): Drawing {
  return { tool, vertices: [], circle: null, endpoints: [] };
}

export function createDrawing({ kind, coords, radiusM }: ShapeGeometry): Drawing {
  const drawing = createEmptyDrawing(kind);
  const [center] = coords;
  return kind === 'circle' && center
    ? setCircleCenter(drawing, center, radiusM ?? 0)
    : { ...drawing, vertices: coords };
}

export function getGeometry({ tool, vertices, circle, endpoints }: Drawing): ShapeGeometry {
  if (tool === 'assets') return { kind: 'line', coords: endpoints.map(toLngLat), radiusM: null };
  if (tool !== 'circle') return { kind: tool, coords: vertices, radiusM: null };

  return { kind: tool, coords: circle ? [circle.center] : [], radiusM: circle?.radiusM ?? null };
}

export function usesVertices(tool: Tool): boolean {
  return tool === 'line' || tool === 'polygon';
}

export function isEmptyDrawing({ vertices, circle, endpoints }: Drawing): boolean {
  return vertices.length === 0 && circle === null && endpoints.length === 0;
}

/** The polygon that saving `drawing` from the circle or assets tool would lose, if any. */
export function findUnsavedPath({ tool, vertices }: Drawing): Drawing | null {
  const hasUnsavedPath = !usesVertices(tool) && vertices.length >= MIN_POLYGON_VERTEX_COUNT;
  return hasUnsavedPath ? { ...createEmptyDrawing('polygon'), vertices } : null;
}

export function appendVertex(drawing: Drawing, position: LngLat): Drawing {
  return insertVertex(drawing, drawing.vertices.length, position);
}

export function insertVertex(drawing: Drawing, index: number, position: LngLat): Drawing {
  const vertices = [...drawing.vertices];
  vertices.splice(index, 0, roundPosition(position));
  return { ...drawing, vertices };
}

export function moveVertex(drawing: Drawing, index: number, position: LngLat): Drawing {
  return insertVertex(removeVertex(drawing, index), index, position);
}

export function removeVertex(drawing: Drawing, index: number): Drawing {
  const vertices = [...drawing.vertices];
  vertices.splice(index, 1);
  return { ...drawing, vertices };
}

/** `initialRadiusM` applies only if the drawing has no circle yet. */
export function setCircleCenter(
  drawing: Drawing,
  position: LngLat,
  initialRadiusM = MIN_RADIUS_M,
): Drawing {
  const circle = drawing.circle ?? { radiusM: initialRadiusM, handleBearingDeg: EAST_BEARING_DEG };
  return { ...drawing, circle: { ...circle, center: roundPosition(position) } };
}

export function setCircleRadius(drawing: Drawing, radiusM: number): Drawing {
  return { ...drawing, circle: drawing.circle && { ...drawing.circle, radiusM } };
}

export function moveRadiusHandle(drawing: Drawing, position: LngLat): Drawing {
  if (!drawing.circle) return drawing;

  const { center } = drawing.circle;
  const distanceM = round(getDistanceM(center, position), RADIUS_DECIMAL_COUNT);
  const radiusM = clamp(distanceM, MIN_RADIUS_M, MAX_RADIUS_M);
  return {
    ...drawing,
    circle: { center, radiusM, handleBearingDeg: getBearingDeg(center, position) },
  };
}

export function getRadiusHandlePosition({ center, handleBearingDeg, radiusM }: Circle): LngLat {
  return getDestination(center, handleBearingDeg, radiusM);
}

/** A third asset starts a new pair. */
export function addEndpoint(drawing: Drawing, asset: Asset): Drawing {
  const [first, second] = drawing.endpoints;
  const completesPair = first && !second && first.id !== asset.id;
  return { ...drawing, endpoints: completesPair ? [first, asset] : [asset] };
}

function roundPosition([lng, lat]: LngLat): LngLat {
  return [round(lng, COORDINATE_DECIMAL_COUNT), round(lat, COORDINATE_DECIMAL_COUNT)];
}
