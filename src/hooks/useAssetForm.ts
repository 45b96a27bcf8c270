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
import { openAssetDraft, type AssetDraftRequest } from '@/services/drafts/openDraft';
import { UserError } from '@/utils/errors';

export function useAssetForm(
  request: AssetDraftRequest,
): RecordForm<AssetValues> & { isNameSuggested: boolean } {
  const { asset, presetValues } = request;
  const project = useOpenProject();
  const { records, summary } = project;
  const [draft] = useState(() => openAssetDraft(project, request));
  const { locationTracker } = useServices();
  const navigation = useAppNavigation();
  const [defaultValues] = useState(() => {
    if (asset) return toAssetValues(asset);

    const nameContext = { ...summary.value.membership, code: presetValues?.code };
    return { ...EMPTY_ASSET_VALUES, name: suggestAssetName(records.getAssets(), nameContext) };
  });
  const schema = useMemo(() => buildAssetSchema(records, draft.recordId), [records, draft]);

  /** A draft that is continued elsewhere must not move the asset to where the user then stands. */
  function captureDefaults(): Partial<AssetValues> {
    return { name: defaultValues.name, position: locationTracker.findFreshFix() };
  }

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
    captureDefaults: asset ? undefined : captureDefaults,
    schema,
    onSubmit: handleSubmit,
  });
  const { name } = form.values;
  return { ...form, isNameSuggested: !asset && name !== '' && name === defaultValues.name };
}
