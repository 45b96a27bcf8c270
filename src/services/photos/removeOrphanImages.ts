import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

/**
 * Deletes the unsent images that no record, queued write or stored draft refers to, as after a kill
 * with a form open. An image from this launch is exempt, because an open form may hold it.
 */
export async function removeOrphanImages({
  photoFiles,
  replica,
  storage,
}: ProjectSession): Promise<void> {
  const candidateIds = photoFiles.takeStartupIds();
  if (candidateIds.length === 0) return;

  // A save queues its records before it removes its draft, so the drafts are read first.
  const draftsJson = await readDraftsJson(storage);
  await replica.loadRecords();
  const queuedIds = new Set(replica.outbox.store.getState().map(({ record }) => record.id));
  const orphanIds = candidateIds.filter(
    (id) => !draftsJson.includes(id) && !queuedIds.has(id) && !replica.records.findById(id),
  );

  for (const id of orphanIds) await photoFiles.removeUnsentImage(id);
}

/** Each form defines its own draft structure, so a photo's UUID is searched for as text. */
async function readDraftsJson(storage: EncryptedStorage): Promise<string> {
  const keys = (await storage.listKeys()).filter((key) =>
    key.startsWith(STORAGE_KEYS.getDraft('')),
  );
  return JSON.stringify(await Promise.all(keys.map((key) => storage.getValue(key))));
}
