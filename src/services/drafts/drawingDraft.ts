import type { Drawing } from '@/services/shapes/drawing';
import type { Asset, Shape } from '@/types/records';

/** The `recordId` of a drawing that started from neither a shape nor an asset. */
export const NEW_DRAWING_ID = 'new';

/** The unsaved state of Draw and measure. */
export interface DrawingDraft {
  /** The edited shape or the centre asset, so opening one never replaces the draft of another. */
  recordId: string;
  /** A copy of that record's name, so the draft can be listed after access to it ends. */
  subject: Pick<Shape | Asset, 'collection' | 'name'> | null;
  startedAt: number;
  drawing: Drawing;
  /** False for a measurement, which does not count as unsaved work. */
  isSavable: boolean;
}

export function listSavableDrawings(drafts: readonly DrawingDraft[]): DrawingDraft[] {
  return drafts.filter(({ isSavable }) => isSavable);
}
