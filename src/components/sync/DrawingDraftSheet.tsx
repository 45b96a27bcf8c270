import type { ReactNode } from 'react';

import { DraftSheet } from '@/components/sync/DraftSheet';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { getDrawingTitle, summarizeDrawing } from '@/services/drafts/describeDraft';
import { NEW_DRAWING_ID, type DrawingDraft } from '@/services/drafts/drawingDraft';

interface DrawingDraftSheetProps {
  draft: DrawingDraft;
  onClose: () => void;
}

export function DrawingDraftSheet({ draft, onClose }: DrawingDraftSheetProps): ReactNode {
  const { recordId } = draft;
  const navigation = useAppNavigation();
  const { drawingDrafts } = useOpenProject();
  const { status } = useProjectSummary();
  const shape = useRecords((records) => records.findRecord('shape', recordId));
  const asset = useRecords((records) => records.findRecord('asset', recordId));
  const canSave = usePermission(shape ? 'edit' : 'create', shape);
  const canOpen = status === 'ready' && (recordId === NEW_DRAWING_ID || Boolean(shape ?? asset));

  const openDrawing = () =>
    navigation.navigate('Measure', { mode: 'draw', shapeId: shape?.id, assetId: asset?.id });

  return (
    <DraftSheet
      title={getDrawingTitle(draft)}
      values={[{ label: 'Drawn so far', value: summarizeDrawing(draft) }]}
      photos={[]}
      startedAt={draft.startedAt}
      removeDraft={() => drawingDrafts.removeDraft(recordId)}
      onContinue={canSave && canOpen ? openDrawing : undefined}
      onClose={onClose}
    />
  );
}
