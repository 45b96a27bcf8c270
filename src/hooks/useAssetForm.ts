import { useMemo, useState } from 'react';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordForm, type RecordForm, type SaveRecord } from '@/hooks/useRecordForm';
import {
  buildAssetSchema,
  EMPTY_ASSET_VALUES,
  toAssetContent,
  toAssetValues,
  type AssetValues,
} from '@/services/assets/assetSchema';
import { suggestAssetName } from '@/services/assets/suggestAssetName';
import type { FormDraft } from '@/services/records/formDraft';
import type { Asset } from '@/types/records';
import { UserError } from '@/utils/errors';

export interface AssetFormOptions {
  /** The asset to edit. */
  asset: Asset | undefined;
  draft: FormDraft<AssetValues>;
  /** The scanned code or pressed position that opened the form. */
  presetValues: Partial<AssetValues>;
}

export function useAssetForm(
  options: AssetFormOptions,
): RecordForm<AssetValues> & { isNameSuggested: boolean } {
  const { asset, draft, presetValues } = options;
  const { records, context } = useOpenProject();
  const { locationTracker } = useServices();
  const navigation = useAppNavigation();
  const [defaultValues] = useState(() =>
    asset
      ? toAssetValues(asset)
      : { ...EMPTY_ASSET_VALUES, name: suggestAssetName(records.getAssets(), context.userId) },
  );
  const schema = useMemo(() => buildAssetSchema(records, draft.recordId), [records, draft]);

  async function handleSubmit(
    changes: Partial<AssetValues>,
    saveRecord: SaveRecord,
  ): Promise<void> {
    // `asset` is live, so a teammate's edit of another property is kept.
    const values = { ...(asset ? toAssetValues(asset) : defaultValues), ...changes };
    const position = values.position ?? locationTracker.findFreshFix();
    if (!position) {
      throw new UserError('Position is required. Wait for GPS, pick it on the map or type it.');
    }

    const content = toAssetContent(values, position, asset?.createdAt ?? Date.now());
    await saveRecord({ ...asset, ...content, id: draft.recordId });
    if (asset) navigation.goBack();
    else navigation.replace('AssetDetail', { assetId: draft.recordId });
  }

  const form = useRecordForm({
    draft,
    defaultValues,
    presetValues,
    schema,
    onSubmit: handleSubmit,
  });
  const { name } = form.values;
  return { ...form, isNameSuggested: !asset && name !== '' && name === defaultValues.name };
}
