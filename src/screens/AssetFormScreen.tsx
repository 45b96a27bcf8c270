import type { ReactNode } from 'react';

import { AssetForm } from '@/components/asset/AssetForm';
import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { FormSkeletonScreen } from '@/components/record/FormSkeletonScreen';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { toManualPosition } from '@/services/assets/assetPosition';
import type { AssetValues } from '@/services/assets/assetSchema';
import { getAssetDraftName } from '@/services/records/formDraft';

export function AssetFormScreen(): ReactNode {
  const { assetId, position, code } = useRouteParams<'AssetForm'>();
  const projectName = useProjectName();
  const asset = useRetainedRecord('asset', assetId);
  const draft = useFormDraft<AssetValues>(getAssetDraftName(assetId), assetId);
  if (assetId && !asset) return <UnavailableRecordScreen noun="asset" record={undefined} />;

  const title = asset ? 'Edit asset' : 'New asset';
  const header = { title, subtitle: projectName, leading: 'close' } as const;
  if (!draft) return <FormSkeletonScreen header={header} />;

  const presetValues = {
    ...(code && { code }),
    ...(position && { position: toManualPosition(position) }),
  };
  return <AssetForm header={header} asset={asset} draft={draft} presetValues={presetValues} />;
}
