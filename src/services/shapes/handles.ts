/** The parts of a drawing that can be dragged. */
import { unprojectPoint, type Viewport } from '@/services/geo/projection';
import {
  getRadiusHandlePosition,
  insertVertex,
  moveRadiusHandle,
  moveVertex,
  setCircleCenter,
  usesVertices,
  type Drawing,
} from '@/services/shapes/drawing';
import { projectVisibleItems, type Projected } from '@/services/shapes/hitTest';
import { listVisibleSegments } from '@/services/shapes/segments';
import { createSnapFinder, type SnapTarget } from '@/services/shapes/snapping';
import type { LngLat, ScreenPoint } from '@/types/geo';

const MIN_LOOP_VERTEX_COUNT = 3;

/** A midpoint's `vertexIndex` is that of the vertex that dragging it inserts. */
type HandleDefinition = { position: LngLat } & (
  | { kind: 'vertex' | 'midpoint'; vertexIndex: number }
  | { kind: 'center' | 'radius'; vertexIndex: null }
);

export type Handle = Projected<HandleDefinition>;

interface DragContext {
  drawing: Drawing;
  viewport: Viewport;
  snapTargets: readonly SnapTarget[];
}

/** Returns the drawing with the handle moved by `offset` from where the drag started. */
export type ApplyDrag = (offset: ScreenPoint) => Drawing;

export function listVisibleHandles(drawing: Drawing, viewport: Viewport): Handle[] {
  const definitions = usesVertices(drawing.tool)
    ? listPathHandles(drawing, viewport)
    : listCircleHandles(drawing);
  return projectVisibleItems(definitions, viewport);
}

export function startDrag(
  handle: Handle,
  { drawing, viewport, snapTargets }: DragContext,
): ApplyDrag {
  const findSnapPosition = createSnapFinder(
    [...snapTargets, ...listOwnTargets(drawing, handle)],
    viewport,
  );

  return (offset) => {
    const point = { x: handle.point.x + offset.x, y: handle.point.y + offset.y };
    return moveHandle(drawing, handle, findSnapPosition(point) ?? unprojectPoint(point, viewport));
  };
}

/** For screen readers. It is unique within a drawing. */
export function describeHandle({ kind, vertexIndex }: Handle): string {
  if (kind === 'vertex') return `Point ${vertexIndex + 1}`;
  if (kind === 'midpoint') return `Add a point after point ${vertexIndex}`;
  return kind === 'center' ? 'Circle centre' : 'Circle edge';
}

function moveHandle(drawing: Drawing, { kind, vertexIndex }: Handle, position: LngLat): Drawing {
  switch (kind) {
    case 'vertex':
      return moveVertex(drawing, vertexIndex, position);
    case 'midpoint':
      return insertVertex(drawing, vertexIndex, position);
    case 'center':
      return setCircleCenter(drawing, position);
    case 'radius':
      return moveRadiusHandle(drawing, position);
  }
}

function listPathHandles(drawing: Drawing, viewport: Viewport): HandleDefinition[] {
  const vertexHandles = drawing.vertices.map((position, vertexIndex): HandleDefinition => ({
    kind: 'vertex',
    vertexIndex,
    position,
  }));
  const midpointHandles = listVisibleSegments(drawing, viewport).map(
    ({ index, midpoint }): HandleDefinition => ({
      kind: 'midpoint',
      vertexIndex: index + 1,
      position: midpoint.position,
    }),
  );
  return [...vertexHandles, ...midpointHandles];
}

function listCircleHandles({ tool, circle }: Drawing): HandleDefinition[] {
  if (tool !== 'circle' || !circle) return [];

  return [
    { kind: 'radius', vertexIndex: null, position: getRadiusHandlePosition(circle) },
    { kind: 'center', vertexIndex: null, position: circle.center },
  ];
}

/** Each end of a line snaps to the other, to close a loop. A polygon must not touch itself. */
function listOwnTargets({ tool, vertices }: Drawing, handle: Handle): SnapTarget[] {
  if (tool !== 'line' || handle.kind !== 'vertex' || vertices.length < MIN_LOOP_VERTEX_COUNT)
    return [];

  const lastIndex = vertices.length - 1;
  const isEnd = handle.vertexIndex === 0 || handle.vertexIndex === lastIndex;
  const otherEnd = vertices[lastIndex - handle.vertexIndex];
  return isEnd && otherEnd ? [{ position: otherEnd }] : [];
}
