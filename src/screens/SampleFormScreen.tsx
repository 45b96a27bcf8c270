import type { ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { SampleForm } from '@/components/sample/SampleForm';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';

export function SampleFormScreen(): ReactNode {
  const { assetId, sampleId, isFromScan = false } = useRouteParams<'SampleForm'>();
  const asset = useRetainedRecord('asset', assetId);
  const sample = useRetainedRecord('sample', sampleId);
  if (!asset) return <UnavailableRecordScreen noun="asset" record={undefined} />;
  if (sampleId && !sample) return <UnavailableRecordScreen noun="sample" record={undefined} />;

  return (
    <SampleForm key={sampleId ?? assetId} asset={asset} sample={sample} isFromScan={isFromScan} />
  );
}
