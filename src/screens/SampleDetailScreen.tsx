import type { ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { SampleDetail } from '@/components/sample/SampleDetail';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';

export function SampleDetailScreen(): ReactNode {
  const { sampleId } = useRouteParams<'SampleDetail'>();
  const sample = useRecords((records) => records.findRecord('sample', sampleId));
  const asset = useRecords((records) => sample && records.findRecord('asset', sample.assetId));
  if (!sample || sample.deleted) return <UnavailableRecordScreen noun="sample" record={sample} />;
  if (!asset || asset.deleted) return <UnavailableRecordScreen noun="asset" record={asset} />;

  return <SampleDetail sample={sample} asset={asset} />;
}
