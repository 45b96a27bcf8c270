/** Chooses the draft that a form starts from: a stored one, or an empty one. */
import { isEqual } from 'es-toolkit';

import type { AssetValues } from '@/services/assets/assetSchema';
import { listUnsavedDrafts, type FormDraft } from '@/services/drafts/formDraft';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { SampleInputs } from '@/services/samples/sampleSchema';
import type { Asset, Sample } from '@/types/records';

export interface AssetDraftRequest {
  /** The asset to edit. */
  asset?: Asset;
  /** The `recordId` of the draft to continue. */
  draftId?: string;
  /** The scanned code or pressed position that opened the form. */
  presetValues?: Partial<AssetValues>;
}

export function openSampleDraft(
  project: ProjectSession,
  asset: Asset,
  sample?: Sample,
): FormDraft<SampleInputs> {
  const storedDraft = listDrafts<SampleInputs>(project, 'sample').find((draft) =>
    sample ? draft.recordId === sample.id : draft.isNewRecord && draft.assetId === asset.id,
  );
  return storedDraft ?? createEmptyDraft(project, 'sample', asset, sample);
}

/** Another tag or map position is another asset, so it never inherits a stored draft's values. */
export function openAssetDraft(
  project: ProjectSession,
  { asset, draftId = asset?.id, presetValues }: AssetDraftRequest,
): FormDraft<AssetValues> {
  const storedDraft = listDrafts<AssetValues>(project, 'asset').find(
    ({ recordId, isNewRecord, changes }) =>
      draftId
        ? recordId === draftId
        : isNewRecord && isEqual(changes, { ...changes, ...presetValues }),
  );
  return storedDraft ?? createEmptyDraft(project, 'asset', asset, asset);
}

/** `Values` must be the form values of `collection`. */
function listDrafts<Values>(
  { formDrafts, records }: ProjectSession,
  collection: FormDraft['collection'],
): FormDraft<Values>[] {
  const drafts = listUnsavedDrafts(formDrafts.listDrafts(), records);
  return drafts.filter((draft) => draft.collection === collection) as FormDraft<Values>[];
}

function createEmptyDraft<Values>(
  project: ProjectSession,
  collection: FormDraft['collection'],
  asset: Asset | undefined,
  editedRecord: Asset | Sample | undefined,
): FormDraft<Values> {
  const recordId = editedRecord?.id ?? project.generateId();
  return {
    collection,
    recordId,
    isNewRecord: !editedRecord,
    assetId: asset?.id ?? recordId,
    assetName: asset?.name ?? '',
    startedAt: Date.now(),
    changes: {},
    photos: [],
  };
}
