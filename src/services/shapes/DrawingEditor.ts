import { debounce, isEqual, throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_SHAPE_VERTEX_COUNT } from '@/constants/limits';
import type { Drawing } from '@/services/shapes/drawing';

const MAX_UNDO_STEP_COUNT = 200;
const PREVIEW_THROTTLE_MS = 150;
const PREVIEW_DEBOUNCE_MS = 300;
/** Measuring more vertices takes longer than a frame, so it waits until the drag pauses. */
const MAX_LIVE_VERTEX_COUNT = 100;

interface EditorState {
  /** The last committed drawing. */
  drawing: Drawing;
  /** The drawing during a drag. It changes on every frame. */
  preview: Drawing | null;
  /** Follows `preview` at a rate that leaves time to measure it. */
  throttledPreview: Drawing | null;
  selectedIndex: number | null;
  /** True if the last edit was rejected because it exceeded `MAX_SHAPE_VERTEX_COUNT`. */
  isOverVertexLimit: boolean;
  undoStack: Drawing[];
  redoStack: Drawing[];
}

const IDLE_STATE = {
  preview: null,
  throttledPreview: null,
  selectedIndex: null,
  isOverVertexLimit: false,
};

/** A drawing with its selection and undo history. A whole drag is one undo step. */
export class DrawingEditor {
  readonly store: StoreApi<EditorState>;

  private readonly publishPreview = (throttledPreview: Drawing) =>
    this.store.setState({ throttledPreview });
  private readonly publishThrottled = throttle(this.publishPreview, PREVIEW_THROTTLE_MS);
  private readonly publishDebounced = debounce(this.publishPreview, PREVIEW_DEBOUNCE_MS);

  constructor(drawing: Drawing) {
    this.store = createStore<EditorState>(() => ({
      ...IDLE_STATE,
      drawing,
      undoStack: [],
      redoStack: [],
    }));
  }

  get drawing(): Drawing {
    return this.store.getState().drawing;
  }

  commitDrawing(nextDrawing: Drawing, selectedIndex: number | null = null): void {
    const { drawing, undoStack } = this.store.getState();
    if (nextDrawing.vertices.length > MAX_SHAPE_VERTEX_COUNT) {
      return this.setIdleState({ isOverVertexLimit: true });
    }
    if (isEqual(nextDrawing, drawing)) return this.setIdleState({ selectedIndex });

    this.setIdleState({
      drawing: nextDrawing,
      selectedIndex,
      undoStack: [drawing, ...undoStack].slice(0, MAX_UNDO_STEP_COUNT),
      redoStack: [],
    });
  }

  showPreview(preview: Drawing, selectedIndex: number | null): void {
    this.store.setState({ preview, selectedIndex });
    if (preview.vertices.length > MAX_LIVE_VERTEX_COUNT) this.publishDebounced(preview);
    else this.publishThrottled(preview);
  }

  cancelPreview(): void {
    this.setIdleState({});
  }

  toggleSelection(index: number): void {
    const isSelected = this.store.getState().selectedIndex === index;
    this.setIdleState({ selectedIndex: isSelected ? null : index });
  }

  undoEdit(): void {
    const { drawing, undoStack, redoStack } = this.store.getState();
    const [previous, ...olderDrawings] = undoStack;
    if (!previous) return;

    this.setIdleState({
      drawing: previous,
      undoStack: olderDrawings,
      redoStack: [drawing, ...redoStack],
    });
  }

  redoEdit(): void {
    const { drawing, undoStack, redoStack } = this.store.getState();
    const [next, ...newerDrawings] = redoStack;
    if (!next) return;

    this.setIdleState({
      drawing: next,
      undoStack: [drawing, ...undoStack],
      redoStack: newerDrawings,
    });
  }

  private setIdleState(changes: Partial<EditorState>): void {
    this.publishThrottled.cancel();
    this.publishDebounced.cancel();
    this.store.setState({ ...IDLE_STATE, ...changes });
  }
}
