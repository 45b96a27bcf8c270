import type { ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { FormSkeletonScreen } from '@/components/record/FormSkeletonScreen';
import { SampleForm } from '@/components/sample/SampleForm';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { describeAsset } from '@/services/assets/describeAsset';
import { getSampleDraftName } from '@/services/records/formDraft';
import type { SampleInputs } from '@/services/samples/sampleSchema';

export function SampleFormScreen(): ReactNode {
  const { assetId, sampleId, isFromScan = false } = useRouteParams<'SampleForm'>();
  const asset = useRetainedRecord('asset', assetId);
  const sample = useRetainedRecord('sample', sampleId);
  const draft = useFormDraft<SampleInputs>(getSampleDraftName(assetId, sampleId), sampleId);
  if (!asset) return <UnavailableRecordScreen noun="asset" record={undefined} />;
  if (sampleId && !sample) return <UnavailableRecordScreen noun="sample" record={undefined} />;

  const title = sample ? 'Edit sample' : 'New sample';
  const header = { title, subtitle: describeAsset(asset), leading: 'close' } as const;
  if (!draft) return <FormSkeletonScreen header={header} />;

  return (
    <SampleForm
      header={header}
      asset={asset}
      sample={sample}
      draft={draft}
      isFirstFieldFocused={isFromScan}
    />
  );
}
