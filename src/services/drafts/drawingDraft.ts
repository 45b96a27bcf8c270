import type { Drawing } from '@/services/shapes/drawing';

/** The `recordId` of a drawing that started from neither a shape nor an asset. */
export const NEW_DRAWING_ID = 'new';

/** The unsaved state of Draw and measure. */
export interface DrawingDraft {
  /** The edited shape or the centre asset, so opening one never replaces the draft of another. */
  recordId: string;
  startedAt: number;
  drawing: Drawing;
  /** False if its author could only measure. It then does not count as unsaved work. */
  isSavable: boolean;
}

export function listSavableDrawings(drafts: readonly DrawingDraft[]): DrawingDraft[] {
  return drafts.filter(({ isSavable }) => isSavable);
}
