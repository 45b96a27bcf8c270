import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import type { RecordIndex } from '@/services/records/RecordIndex';

/** The unsaved state of an asset or sample form. */
export interface FormDraft<Values = Record<string, unknown>> {
  collection: 'asset' | 'sample';
  /** Assigned before the save, so a draft that outlives its save cannot make a second record. */
  recordId: string;
  isNewRecord: boolean;
  /** The asset that the record is or belongs to. */
  assetId: string;
  /** A copy, so the draft can be listed after access to the asset ends. Empty for a new asset. */
  assetName: string;
  startedAt: number;
  /** The values that differ from the form's defaults. */
  changes: Partial<Values>;
  photos: readonly PhotoDraft[];
}

export function hasInput({ changes, photos }: FormDraft<unknown>): boolean {
  return photos.length > 0 || Object.keys(changes).length > 0;
}

/** Omits whatever is saved, because the app can be killed between a save and its draft's removal. */
export function listUnsavedDrafts(drafts: readonly FormDraft[], records: RecordIndex): FormDraft[] {
  const isSaved = (id: string) => records.findById(id) !== undefined;

  return drafts
    .filter(({ isNewRecord, recordId }) => !(isNewRecord && isSaved(recordId)))
    .map((draft) => ({ ...draft, photos: draft.photos.filter(({ id }) => !isSaved(id)) }))
    .filter(hasInput);
}
