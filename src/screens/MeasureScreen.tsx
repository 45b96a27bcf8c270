import { useCallback, useLayoutEffect, type ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { DrawingWorkspace } from '@/components/measure/DrawingWorkspace';
import { ErrorState } from '@/components/shared/ErrorState';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useRecords } from '@/hooks/useRecords';
import type { Drawing } from '@/services/shapes/drawing';
import { createInitialDrawing, getDrawingDraftName } from '@/services/shapes/initialDrawing';

export function MeasureScreen(): ReactNode {
  const { mode, shapeId, assetId, camera } = useRouteParams<'Measure'>();
  const navigation = useAppNavigation();
  const { drafts } = useOpenProject();
  const shape = useRecords((records) => records.findRecord('shape', shapeId ?? ''));
  const asset = useRecords((records) => records.findRecord('asset', assetId ?? ''));
  const draftName = getDrawingDraftName(shapeId ?? assetId);
  const loading = useAsyncResult(
    useCallback(() => drafts.loadDraft<Drawing>(draftName), [drafts, draftName]),
  );
  const title = shape ? `Edit ${shape.name}` : 'Draw and measure';

  // The iOS back swipe is an ancestor's gesture, so it would cancel a drag to the right.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (shapeId && (!shape || shape.deleted))
    return <UnavailableRecordScreen noun="shape" record={shape} />;
  if (loading.status !== 'success') {
    return (
      <Screen title={title} leading="close">
        {loading.status === 'error' && (
          <ErrorState
            title="Could not open your drawing"
            error={loading.error}
            onRetry={loading.retry}
          />
        )}
      </Screen>
    );
  }

  const initialDrawing = createInitialDrawing({ mode, shape, asset });
  return (
    <DrawingWorkspace
      title={title}
      draft={{ draftName, initialDrawing, restoredDrawing: loading.value }}
      shape={shape}
      originCamera={camera}
    />
  );
}
