import type { ReactNode } from 'react';

import { AssetDetail } from '@/components/asset/AssetDetail';
import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';

export function AssetDetailScreen(): ReactNode {
  const { assetId } = useRouteParams<'AssetDetail'>();
  const asset = useRecords((records) => records.findRecord('asset', assetId));
  if (!asset || asset.deleted) return <UnavailableRecordScreen noun="asset" record={asset} />;

  return <AssetDetail asset={asset} />;
}
