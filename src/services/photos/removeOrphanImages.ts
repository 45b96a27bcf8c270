import type { ProjectSession } from '@/services/projects/ProjectSession';

/**
 * Deletes the unsent images that no record, queued write or draft refers to, as after a kill during
 * a capture. An image from this launch is exempt, because an open form may hold it.
 */
export async function removeOrphanImages(project: ProjectSession): Promise<void> {
  const { photoFiles, formDrafts, outbox, records, replica } = project;
  const candidateIds = photoFiles.takeStartupIds();
  if (candidateIds.length === 0) return;

  await replica.loadRecords();
  const referencedIds = new Set([
    ...formDrafts.listDrafts().flatMap(({ photos }) => photos.map(({ id }) => id)),
    ...outbox.store.getState().map(({ record }) => record.id),
  ]);
  const orphanIds = candidateIds.filter((id) => !referencedIds.has(id) && !records.findById(id));

  for (const id of orphanIds) await photoFiles.removeUnsentImage(id);
}
