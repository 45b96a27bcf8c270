import { appendVertex } from '@/services/shapes/drawing';
import { DrawingEditor } from '@/services/shapes/DrawingEditor';
import { buildCircleDrawing, buildDrawing, buildRegularRing } from '@dev/testing/geometry';

const FIRST = buildCircleDrawing(1);
const SECOND = buildCircleDrawing(2);
const THIRD = buildCircleDrawing(3);

jest.useFakeTimers();

it('restores the previous drawing on undo', () => {
  const editor = new DrawingEditor(FIRST);
  editor.commitDrawing(SECOND);

  editor.undoEdit();

  expect(editor.drawing).toBe(FIRST);
});

it('restores the undone drawing on redo', () => {
  const editor = new DrawingEditor(FIRST);
  editor.commitDrawing(SECOND);
  editor.undoEdit();

  editor.redoEdit();

  expect(editor.drawing).toBe(SECOND);
});

it('clears the redo stack on a new edit', () => {
  const editor = new DrawingEditor(FIRST);
  editor.commitDrawing(SECOND);
  editor.undoEdit();

  editor.commitDrawing(THIRD);

  expect(editor.store.getState().redoStack).toEqual([]);
});

it('adds no undo step for an edit that changes nothing', () => {
  const editor = new DrawingEditor(FIRST);

  editor.commitDrawing({ ...FIRST });

  expect(editor.store.getState().undoStack).toEqual([]);
});

it('rejects vertex 5,001 and keeps the drawing', () => {
  const fullDrawing = buildDrawing({ vertices: buildRegularRing(5000, 1000) });
  const editor = new DrawingEditor(fullDrawing);

  editor.commitDrawing(appendVertex(fullDrawing, [0, 0]));

  expect(editor.drawing).toBe(fullDrawing);
  expect(editor.store.getState().isOverVertexLimit).toBe(true);
});

it('throttles the preview that is measured', () => {
  const editor = new DrawingEditor(FIRST);

  editor.showPreview(SECOND, null);
  editor.showPreview(THIRD, null);

  expect(editor.store.getState()).toMatchObject({ preview: THIRD, throttledPreview: SECOND });
});

it('measures the last preview when a drag pauses', () => {
  const editor = new DrawingEditor(FIRST);
  editor.showPreview(SECOND, null);
  editor.showPreview(THIRD, null);

  jest.runAllTimers();

  expect(editor.store.getState().throttledPreview).toBe(THIRD);
});

it('does not measure a 500-vertex preview while the drag continues', () => {
  const editor = new DrawingEditor(FIRST);

  for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
    editor.showPreview(buildDrawing({ vertices: buildRegularRing(500, 1000 + frameIndex) }), 0);
    jest.advanceTimersByTime(16);
  }

  expect(editor.store.getState().throttledPreview).toBeNull();
});

it('publishes no pending preview after a commit', () => {
  const editor = new DrawingEditor(FIRST);
  editor.showPreview(SECOND, null);
  editor.showPreview(THIRD, null);

  editor.commitDrawing(THIRD);
  jest.runAllTimers();

  expect(editor.store.getState().throttledPreview).toBeNull();
});
