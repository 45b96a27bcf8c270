import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import type { DrawingDraft } from '@/services/drafts/drawingDraft';

export function useStoredDrawing(recordId: DrawingDraft['recordId']): DrawingDraft | undefined {
  const { drawingDrafts } = useOpenProject();
  return useFocusedStore(drawingDrafts.store.subscribe, () => drawingDrafts.findDraft(recordId));
}
