import type { ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { TargetAssetPicker } from '@/components/sample/TargetAssetPicker';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import { getRecordDetail } from '@/services/history/describeRecord';
import { moveSample } from '@/services/samples/moveSample';
import type { Asset, Sample } from '@/types/records';

export function MoveSampleScreen(): ReactNode {
  const { sampleId } = useRouteParams<'MoveSample'>();
  const project = useOpenProject();
  const navigation = useAppNavigation();
  const { requestConfirmation, showToast } = useOverlays();
  const sample = useRecords((records) => records.findRecord('sample', sampleId));

  const move = useAction(async (original: Sample, asset: Asset) => {
    const isConfirmed = await requestConfirmation({
      title: `Move to ${asset.name}?`,
      message:
        'The sample keeps its values, time, GPS position and photos. The original goes to Recently deleted.',
      confirmLabel: 'Move',
    });
    if (!isConfirmed) return;

    const copyId = await moveSample(project, original, asset);
    showToast({ message: `Sample moved to ${asset.name}` });
    navigation.popTo('SampleDetail', { sampleId: copyId });
  });

  if (!sample) return <UnavailableRecordScreen noun="sample" record={sample} />;

  return (
    <Screen title="Move sample" subtitle={getRecordDetail(sample, project.records)} leading="close">
      <TargetAssetPicker sample={sample} onSelect={(asset) => move.run(sample, asset)} />
    </Screen>
  );
}
