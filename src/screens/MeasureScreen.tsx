import { useLayoutEffect, useMemo, type ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { DrawingWorkspace } from '@/components/measure/DrawingWorkspace';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import { NEW_DRAWING_ID } from '@/services/drafts/drawingDraft';
import { createInitialDrawing } from '@/services/shapes/initialDrawing';

export function MeasureScreen(): ReactNode {
  const { mode, shapeId, assetId, camera } = useRouteParams<'Measure'>();
  const navigation = useAppNavigation();
  const { drawingDrafts } = useOpenProject();
  const shape = useRecords((records) => records.findRecord('shape', shapeId ?? ''));
  const asset = useRecords((records) => records.findRecord('asset', assetId ?? ''));
  const recordId = shapeId ?? assetId ?? NEW_DRAWING_ID;
  const restoredDrawing = useMemo(
    () => drawingDrafts.findDraft(recordId)?.drawing ?? null,
    [drawingDrafts, recordId],
  );

  // The iOS back swipe is an ancestor's gesture, so it would cancel a drag to the right.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (shapeId && (!shape || shape.deleted))
    return <UnavailableRecordScreen noun="shape" record={shape} />;

  const initialDrawing = createInitialDrawing({ mode, shape, asset });
  return (
    <DrawingWorkspace
      key={recordId}
      title={shape ? `Edit ${shape.name}` : 'Draw and measure'}
      draft={{ recordId, initialDrawing, restoredDrawing }}
      shape={shape}
      originCamera={camera}
    />
  );
}
