import type { Drawing } from '@/services/shapes/drawing';
import { DrawingEditor } from '@/services/shapes/DrawingEditor';
import { HandleGesture } from '@/services/shapes/HandleGesture';
import { describeHandle, listVisibleHandles } from '@/services/shapes/handles';
import type { SnapTarget } from '@/services/shapes/snapping';
import type { ScreenPoint } from '@/types/geo';
import {
  buildCircleDrawing,
  buildDrawing,
  buildHectare,
  buildPosition,
  METER_VIEWPORT,
  toMeters,
} from '@dev/testing/geometry';

const POLYGON = buildDrawing({ vertices: buildHectare() });

function performGesture(
  drawing: Drawing,
  handleLabel: string,
  offsets: ScreenPoint[],
  snapTargets: SnapTarget[] = [],
) {
  const editor = new DrawingEditor(drawing);
  const handle = listVisibleHandles(drawing, METER_VIEWPORT).find(
    (candidate) => describeHandle(candidate) === handleLabel,
  );
  if (!handle) throw new Error(`No visible handle has the label "${handleLabel}"`);

  const gesture = new HandleGesture({
    editor,
    handle,
    snapTargets,
    startPoint: { x: 0, y: 0 },
    viewport: METER_VIEWPORT,
  });
  offsets.forEach((offset) => gesture.movePointer(offset));
  gesture.commitGesture();
  return editor.store.getState();
}

it('moves a dragged vertex by the offset of the pointer', () => {
  const { drawing } = performGesture(POLYGON, 'Point 2', [{ x: 30, y: 20 }]);

  expect(drawing.vertices.map(toMeters)).toEqual([
    [0, 0],
    [130, -20],
    [100, 100],
    [0, 100],
  ]);
});

it('records a whole drag as one undo step', () => {
  const { undoStack } = performGesture(POLYGON, 'Point 2', [
    { x: 10, y: 0 },
    { x: 20, y: 0 },
  ]);

  expect(undoStack).toEqual([POLYGON]);
});

it('selects a vertex without moving it when the pointer moves less than the threshold', () => {
  const state = performGesture(POLYGON, 'Point 3', [{ x: 2, y: 2 }]);

  expect(state).toMatchObject({ drawing: POLYGON, selectedIndex: 2 });
});

it('inserts a vertex where a midpoint is dragged', () => {
  const { drawing } = performGesture(POLYGON, 'Add a point after point 1', [{ x: 0, y: 40 }]);

  expect(drawing.vertices.slice(0, 3).map(toMeters)).toEqual([
    [0, 0],
    [50, -40],
    [100, 0],
  ]);
});

it('appends a vertex when the midpoint of the closing edge is tapped', () => {
  const { drawing } = performGesture(POLYGON, 'Add a point after point 4', []);

  expect(drawing.vertices.slice(4).map(toMeters)).toEqual([[0, 50]]);
});

it.each([
  { name: 'snaps to a target 15 px away', offsetPx: 35, expected: [150, 0] },
  { name: 'ignores a target 17 px away', offsetPx: 33, expected: [133, 0] },
])('$name', ({ offsetPx, expected }) => {
  const target = { position: buildPosition(150, 0) };

  const { drawing } = performGesture(POLYGON, 'Point 2', [{ x: offsetPx, y: 0 }], [target]);

  expect(drawing.vertices.map(toMeters)[1]).toEqual(expected);
});

it('snaps the end of a line to its start', () => {
  const { drawing } = performGesture({ ...POLYGON, tool: 'line' }, 'Point 4', [{ x: 0, y: 90 }]);

  expect(drawing.vertices[3]).toEqual(drawing.vertices[0]);
});

it('sets the radius to the distance of the dragged edge handle', () => {
  const { drawing } = performGesture(buildCircleDrawing(100), 'Circle edge', [{ x: -70, y: 40 }]);

  expect(drawing.circle?.radiusM).toBe(50);
});

it('keeps the radius when the centre is dragged', () => {
  const { drawing } = performGesture(buildCircleDrawing(100), 'Circle centre', [{ x: 30, y: 0 }]);

  expect(drawing.circle && toMeters(drawing.circle.center)).toEqual([30, 0]);
  expect(drawing.circle?.radiusM).toBe(100);
});
