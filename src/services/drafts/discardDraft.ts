import type { FormDraft } from '@/services/drafts/formDraft';
import type { ProjectSession } from '@/services/projects/ProjectSession';

/** Removes the draft before its image files, so a kill cannot leave a photo without its image. */
export async function discardDraft(
  { formDrafts, photoFiles }: ProjectSession,
  { recordId, photos }: Pick<FormDraft, 'recordId' | 'photos'>,
): Promise<void> {
  await formDrafts.removeDraft(recordId);
  for (const { id } of photos) await photoFiles.removeUnsentImage(id);
}
