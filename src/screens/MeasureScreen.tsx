import { useLayoutEffect, type ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { DrawingWorkspace } from '@/components/measure/DrawingWorkspace';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';

export function MeasureScreen(): ReactNode {
  const { mode, shapeId, assetId, camera } = useRouteParams<'Measure'>();
  const navigation = useAppNavigation();
  const shape = useRecords((records) => records.findRecord('shape', shapeId ?? ''));
  const asset = useRecords((records) => records.findRecord('asset', assetId ?? ''));

  // The iOS back swipe is an ancestor's gesture, so it would cancel a drag to the right.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (shapeId && (!shape || shape.deleted))
    return <UnavailableRecordScreen noun="shape" record={shape} />;

  return (
    <DrawingWorkspace
      key={shape?.id ?? asset?.id}
      title={shape ? `Edit ${shape.name}` : 'Draw and measure'}
      mode={mode}
      shape={shape}
      asset={asset}
      originCamera={camera}
    />
  );
}
