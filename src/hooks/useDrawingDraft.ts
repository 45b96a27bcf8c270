import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useErrorToast } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DrawingDraft } from '@/services/drafts/drawingDraft';
import { isEmptyDrawing, type Drawing } from '@/services/shapes/drawing';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';

interface DrawingDraftOptions extends Pick<DrawingDraft, 'recordId' | 'subject' | 'isSavable'> {
  /** The drawing without the user's changes. It needs no draft. */
  initialDrawing: Drawing;
  /** The draft that was stored when the screen opened. */
  restoredDrawing: Drawing | null;
}

/**
 * Stores every committed edit, so the drawing outlives the screen and the app. Call the returned
 * function before leaving a finished drawing, with whatever part of it should remain a draft.
 */
export function useDrawingDraft(
  editor: DrawingEditor,
  { recordId, subject, isSavable, initialDrawing, restoredDrawing }: DrawingDraftOptions,
): (remainder: Drawing | null) => void {
  const { drawingDrafts } = useOpenProject();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const showError = useErrorToast();
  const isUnfinished = useRef(restoredDrawing !== null);

  function buildDraft(drawing: Drawing): DrawingDraft {
    const storedDraft = drawingDrafts.findDraft(recordId);
    return {
      recordId,
      subject,
      drawing,
      startedAt: storedDraft?.startedAt ?? Date.now(),
      isSavable: isSavable || Boolean(storedDraft?.isSavable),
    };
  }

  function storeDraft(drawing: Drawing | null): void {
    const write = drawing
      ? drawingDrafts.saveDraft(buildDraft(drawing))
      : drawingDrafts.removeDraft(recordId);
    write.catch(showError);
  }

  const handleCommit = useEffectEvent((drawing: Drawing) => {
    // Endpoints are copies of assets, which can move or become hidden before the draft is read.
    const draft = { ...drawing, endpoints: [] };
    isUnfinished.current = !isEmptyDrawing(draft) && !isEqual(draft, initialDrawing);
    storeDraft(isUnfinished.current ? draft : null);
  });

  useEffect(
    () =>
      editor.store.subscribe(({ drawing }, previousState) => {
        if (drawing !== previousState.drawing) handleCommit(drawing);
      }),
    [editor],
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isUnfinished.current)
          showToast({ message: 'Your unfinished drawing is kept for next time' });
      }),
    [navigation, showToast],
  );

  return (remainder) => {
    isUnfinished.current = false;
    storeDraft(remainder);
  };
}
