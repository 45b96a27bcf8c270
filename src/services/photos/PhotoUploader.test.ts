import { noop } from 'es-toolkit';

import type { ProjectSession } from '@/services/projects/ProjectSession';
import { FAKE_IMAGE } from '@dev/fakes/media/fakeImage';
import { createMemoryServer, type MemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildSample } from '@dev/testing/builders';
import { createOwner, restartMember, saveAndSync, type TestMember } from '@dev/testing/clients';
import { saveAndUploadPhoto, savePhoto, syncPhotos } from '@dev/testing/photos';

const asset = buildAsset();
let server: MemoryServer;
let owner: TestMember;
let project: ProjectSession;

beforeEach(async () => {
  server = createMemoryServer();
  owner = await createOwner(server, { records: [asset] });
  project = owner.project;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(async () => {
  await project.stop();
  jest.useRealTimers();
});

function listUploadStates() {
  return project.photoUploader.uploads.getState().map(({ state }) => state);
}

/** Steps in seconds, because the encryption in each attempt completes in real time. */
async function advanceClock(secondCount: number) {
  for (let second = 0; second < secondCount; second++) {
    jest.advanceTimersByTime(1_000);
    await project.photoUploader.uploadPending();
  }
}

async function saveFailedPhoto() {
  server.failures.set('POST /photos', 'media_unavailable');
  const photo = await saveAndUploadPhoto(project, asset.id);
  await advanceClock(14);
  server.failures.clear();
  return photo;
}

function deleteAllPhotos() {
  return project.saveRecords(
    project.records.getPhotos().map((photo) => ({ ...photo, deleted: true })),
  );
}

it('uploads the image of a saved photo', async () => {
  const photo = await saveAndUploadPhoto(project, asset.id);

  expect(server.state.photoFiles.has(photo.id)).toBe(true);
  expect(listUploadStates()).toEqual([]);
});

it('does not upload a draft', async () => {
  await project.photoFiles.storeImage(FAKE_IMAGE);

  await syncPhotos(project);

  expect(server.state.photoFiles.size).toBe(0);
});

it('makes no attempt before the server has the photo record', async () => {
  const uploadFile = jest.spyOn(server, 'uploadFile');
  server.failures.set('POST /projects/{projectId}/writes', 'database_unavailable');

  await saveAndUploadPhoto(project, asset.id);

  expect(uploadFile).not.toHaveBeenCalled();
});

it('retries 3 times, after 2, 4 and 8 s', async () => {
  const startMs = Date.now();
  const attemptTimesMs: number[] = [];
  jest.spyOn(server, 'uploadFile').mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startMs);
    return 503;
  });

  await saveAndUploadPhoto(project, asset.id);
  await advanceClock(60);

  expect(attemptTimesMs).toEqual([0, 2_000, 6_000, 14_000]);
});

it('marks the upload as failed after the last retry', async () => {
  await saveFailedPhoto();

  expect(listUploadStates()).toEqual(['failed']);
});

it('uploads a failed photo on a manual retry', async () => {
  const photo = await saveFailedPhoto();

  await project.photoUploader.retryUpload(photo.id);

  expect(server.state.photoFiles.has(photo.id)).toBe(true);
});

it('uploads every failed photo on a retry of all', async () => {
  await saveFailedPhoto();
  await saveFailedPhoto();

  await project.photoUploader.retryAllUploads();

  expect(server.state.photoFiles.size).toBe(2);
});

it('does not count attempts that fail because the device goes offline', async () => {
  jest.spyOn(server, 'uploadFile').mockImplementation(async () => {
    owner.device.setState({ isAirplaneMode: true });
    throw new Error('The connection was reset');
  });
  await saveAndUploadPhoto(project, asset.id);

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    owner.device.setState({ isAirplaneMode: false });
    await advanceClock(10);
  }

  expect(listUploadStates()).toEqual(['pending']);
});

it('syncs records while an upload hangs', async () => {
  jest.spyOn(server, 'uploadFile').mockReturnValue(new Promise(noop));
  await savePhoto(project, asset.id);
  await project.sync.syncNow();

  await saveAndSync(owner, [buildSample({ assetId: asset.id })]);

  expect(listUploadStates()).toEqual(['uploading']);
  expect(project.outbox.getPendingWrites()).toEqual([]);
});

it('uploads other photos while one waits for its retry', async () => {
  jest.spyOn(server, 'uploadFile').mockResolvedValueOnce(503);
  await saveAndUploadPhoto(project, asset.id);

  const secondPhoto = await saveAndUploadPhoto(project, asset.id);

  expect([...server.state.photoFiles.keys()]).toEqual([secondPhoto.id]);
});

it('resumes after a restart', async () => {
  owner.device.setState({ isAirplaneMode: true });
  const photo = await savePhoto(project, asset.id);
  const restarted = await restartMember(owner);
  owner.device.setState({ isAirplaneMode: false });

  await syncPhotos(restarted.project);

  expect(server.state.photoFiles.has(photo.id)).toBe(true);
});

it('completes an upload although the disk is too full to cache the image', async () => {
  jest.spyOn(server, 'uploadFile').mockImplementation(async () => {
    owner.device.setState({ isStorageFull: true });
    return 204;
  });

  await saveAndUploadPhoto(project, asset.id);

  expect(listUploadStates()).toEqual([]);
});

it('stops listing a failed upload when its photo is deleted', async () => {
  await saveFailedPhoto();

  await deleteAllPhotos();

  expect(listUploadStates()).toEqual([]);
});

it('uploads a photo that was deleted offline, so that it can be restored', async () => {
  owner.device.setState({ isAirplaneMode: true });
  const photo = await savePhoto(project, asset.id);
  await deleteAllPhotos();
  owner.device.setState({ isAirplaneMode: false });

  await syncPhotos(project);

  expect(server.state.photoFiles.has(photo.id)).toBe(true);
});
