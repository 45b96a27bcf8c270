import type { Viewport } from '@/services/geo/projection';
import { insertVertex } from '@/services/shapes/drawing';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';
import { startDrag, type ApplyDrag, type Handle } from '@/services/shapes/handles';
import type { SnapTarget } from '@/services/shapes/snapping';
import type { ScreenPoint } from '@/types/geo';

const DRAG_THRESHOLD_PX = 6;

interface GestureOptions {
  editor: DrawingEditor;
  handle: Handle;
  /** In the same coordinate system as the points passed to `movePointer`. */
  startPoint: ScreenPoint;
  viewport: Viewport;
  snapTargets: readonly SnapTarget[];
}

/** One touch of a handle. It is a tap until the pointer moves by `DRAG_THRESHOLD_PX`. */
export class HandleGesture {
  private applyDrag: ApplyDrag | null = null;
  private offset: ScreenPoint = { x: 0, y: 0 };

  constructor(private readonly options: GestureOptions) {}

  movePointer({ x, y }: ScreenPoint): void {
    const { editor, handle, startPoint, viewport, snapTargets } = this.options;
    this.offset = { x: x - startPoint.x, y: y - startPoint.y };
    if (!this.applyDrag && Math.hypot(this.offset.x, this.offset.y) < DRAG_THRESHOLD_PX) return;

    this.applyDrag ??= startDrag(handle, { drawing: editor.drawing, viewport, snapTargets });
    editor.showPreview(this.applyDrag(this.offset), handle.vertexIndex);
  }

  /** Commits a drag. A tap selects a vertex, or inserts one at a midpoint. */
  commitGesture(): void {
    const { editor, handle } = this.options;

    if (this.applyDrag) {
      editor.commitDrawing(this.applyDrag(this.offset), handle.vertexIndex);
    } else if (handle.kind === 'vertex') {
      editor.toggleSelection(handle.vertexIndex);
    } else if (handle.kind === 'midpoint') {
      editor.commitDrawing(
        insertVertex(editor.drawing, handle.vertexIndex, handle.position),
        handle.vertexIndex,
      );
    }
  }
}
