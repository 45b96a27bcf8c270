import { buildPhotoInputs } from '@/services/photos/buildPhotoInputs';
import { listNearbyAssets, moveSample } from '@/services/samples/moveSample';
import type { RecordInput } from '@/types/records';
import { FAKE_IMAGE } from '@dev/fakes/media/fakeImage';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildPhoto, buildSample } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { syncPhotos } from '@dev/testing/photos';

const STAMP = { lat: -36.421, lng: 145.351, accuracyM: 4, takenAt: 1_000_000 };
const source = buildAsset({ lat: -36.42, lng: 145.35 });
const target = buildAsset({ lat: -36.43, lng: 145.36 });
const sample = buildSample({ ...STAMP, assetId: source.id, values: { count: 7 } });
const photoOwner = { assetId: source.id, sampleId: sample.id };

async function createProject(records: RecordInput[]) {
  const owner = await createOwner(createMemoryServer(), { records: [source, target, ...records] });
  return owner.project;
}

it('keeps the values and the stamp', async () => {
  const project = await createProject([sample]);

  await moveSample(project, sample, target);

  expect(project.records.getSamples()).toMatchObject([
    { ...STAMP, assetId: target.id, values: { count: 7 } },
  ]);
});

it('gives a sample without a fix the position of its new asset', async () => {
  const sampleWithoutFix = { ...sample, accuracyM: -1 };
  const project = await createProject([sampleWithoutFix]);

  await moveSample(project, sampleWithoutFix, target);

  expect(project.records.getSamples()).toMatchObject([{ lat: -36.43, lng: 145.36, accuracyM: -1 }]);
});

it('copies an uploaded photo with its time', async () => {
  const project = await createProject([sample]);
  const photo = await project.photoFiles.storeImage({ ...FAKE_IMAGE, takenAt: 999_000 });
  await project.saveRecords(buildPhotoInputs([photo], photoOwner));
  await syncPhotos(project);

  const sampleId = await moveSample(project, sample, target);

  expect(project.records.getAssetPhotos(target.id)).toMatchObject([{ sampleId, takenAt: 999_000 }]);
});

it('changes nothing if the image of a photo is unavailable', async () => {
  const project = await createProject([sample, buildPhoto(photoOwner)]);

  await expect(moveSample(project, sample, target)).rejects.toThrow();

  expect(project.records.getSamples()).toMatchObject([{ id: sample.id }]);
});

it('lists the nearest asset first', () => {
  expect(listNearbyAssets(sample, [target, source])).toEqual([source, target]);
});
