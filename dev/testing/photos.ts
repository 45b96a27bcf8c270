import { buildPhotoInputs } from '@/services/photos/buildPhotoInputs';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { FAKE_IMAGE } from '@dev/fakes/media/fakeImage';

/** Stores `FAKE_IMAGE` and queues it as a photo of the asset. */
export async function savePhoto(project: ProjectSession, assetId: string): Promise<PhotoDraft> {
  const draft = await project.photoFiles.storeImage(FAKE_IMAGE);
  await project.saveRecords(buildPhotoInputs([draft], { assetId, sampleId: null }));
  return draft;
}

/** Pushes the queue, then attempts each upload that is due. */
export async function syncPhotos(project: ProjectSession): Promise<void> {
  await project.sync.syncNow();
  await project.photoUploader.uploadPending();
}

export async function saveAndUploadPhoto(
  project: ProjectSession,
  assetId: string,
): Promise<PhotoDraft> {
  const draft = await savePhoto(project, assetId);
  await syncPhotos(project);
  return draft;
}
