import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import type { ProjectSession } from '@/services/projects/ProjectSession';

/** The unsaved state of an asset or sample form. */
export interface FormDraft<Values> {
  /** The key in the draft store. */
  name: string;
  /** Assigned before the save, so a draft that outlives its save cannot make a second record. */
  recordId: string;
  isNewRecord: boolean;
  startedAt: number;
  /** The values that differ from the form's defaults. */
  changes: Partial<Values>;
  photos: readonly PhotoDraft[];
}

export function getSampleDraftName(assetId: string, sampleId?: string): string {
  return `sample/${assetId}/${sampleId ?? 'new'}`;
}

export function getAssetDraftName(assetId?: string): string {
  return `asset/${assetId ?? 'new'}`;
}

export function hasInput(draft: FormDraft<unknown>): boolean {
  return draft.photos.length > 0 || Object.keys(draft.changes).length > 0;
}

/**
 * Returns the stored draft, or an empty one. It omits whatever is already saved, because the app
 * can be killed between a save and the removal of its draft.
 */
export async function loadFormDraft<Values>(
  project: ProjectSession,
  name: string,
  editedRecordId?: string,
): Promise<FormDraft<Values>> {
  const isSaved = (id: string) => project.records.findById(id) !== undefined;
  const storedDraft = await project.drafts
    .loadDraft<FormDraft<Values>>(name)
    .catch((error: unknown) => {
      // An unreadable draft must not block the form.
      console.error(`Loading draft ${name} failed`, error);
      return null;
    });

  if (storedDraft && !(storedDraft.isNewRecord && isSaved(storedDraft.recordId))) {
    return { ...storedDraft, photos: storedDraft.photos.filter(({ id }) => !isSaved(id)) };
  }
  return {
    name,
    recordId: editedRecordId ?? project.generateId(),
    isNewRecord: editedRecordId === undefined,
    startedAt: Date.now(),
    changes: {},
    photos: [],
  };
}
