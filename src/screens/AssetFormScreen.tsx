import type { ReactNode } from 'react';

import { AssetForm } from '@/components/asset/AssetForm';
import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { toManualPosition } from '@/services/assets/assetPosition';

export function AssetFormScreen(): ReactNode {
  const { assetId, draftId, position, code } = useRouteParams<'AssetForm'>();
  const asset = useRetainedRecord('asset', assetId);
  if (assetId && !asset) return <UnavailableRecordScreen noun="asset" record={undefined} />;

  const presetValues = {
    ...(code && { code }),
    ...(position && { position: toManualPosition(position) }),
  };
  return (
    <AssetForm
      key={assetId ?? draftId}
      asset={asset}
      draftId={draftId}
      presetValues={presetValues}
    />
  );
}
