import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import type { Drawing } from '@/services/shapes/drawing';
import { getDrawingDraftName } from '@/services/shapes/initialDrawing';
import { runInBackground } from '@/utils/errors';

interface StoredDrawing {
  drawing: Drawing | null;
  /** Null removes the draft. */
  replaceDrawing: (drawing: Drawing | null) => Promise<void>;
}

/** The draft of a new drawing or, with `shapeId`, of an edit. It is read again on each focus. */
export function useStoredDrawing(shapeId?: string): StoredDrawing {
  const { drafts } = useOpenProject();
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const draftName = getDrawingDraftName(shapeId);

  useFocusEffect(
    useCallback(() => {
      runInBackground(drafts.loadDraft<Drawing>(draftName).then(setDrawing));
    }, [drafts, draftName]),
  );

  async function replaceDrawing(nextDrawing: Drawing | null): Promise<void> {
    await (nextDrawing ? drafts.saveDraft(draftName, nextDrawing) : drafts.removeDraft(draftName));
    setDrawing(nextDrawing);
  }

  return { drawing, replaceDrawing };
}
