import { buildPhotoInputs } from '@/services/photos/buildPhotoInputs';
import { FAKE_IMAGE } from '@dev/fakes/media/fakeImage';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildSample } from '@dev/testing/builders';
import { createOwner, restartClient, saveAndSync } from '@dev/testing/clients';

const ASSET = buildAsset();
const SAMPLE = buildSample({ assetId: ASSET.id });
/** The project record and the asset are in segment 0. */
const SAMPLE_SEGMENT_KEY = /\/record-cache\/1$/;

const createSampledProject = () => createOwner(createMemoryServer(), { records: [ASSET, SAMPLE] });

async function restartWithoutLoading(owner) {
  return (await restartClient(owner)).user.projects.getProject(owner.project.id);
}

/** Returns the result of `select` at each stage of the load. */
async function observeLoad({ replica }, select) {
  const resultsByStage = {};
  replica.loadStage.subscribe((stage) => (resultsByStage[stage] = select()));
  await replica.loadRecords();
  return resultsByStage;
}

it('loads the assets before the samples', async () => {
  const project = await restartWithoutLoading(await createSampledProject());
  const { records } = project;

  const counts = await observeLoad(project, () => [
    records.getAssets().length,
    records.getSamples().length,
  ]);

  expect(counts).toEqual({ map: [1, 0], complete: [1, 1] });
});

it('shows a queued edit from the first stage', async () => {
  const owner = await createSampledProject();
  owner.device.setState({ isAirplaneMode: true });
  await owner.project.saveRecords([{ ...ASSET, name: 'Edited' }]);
  const project = await restartWithoutLoading(owner);

  const names = await observeLoad(project, () => project.records.getAssets()[0].name);

  expect(names.map).toBe('Edited');
});

it('has no stage in which an unsent image is uncounted', async () => {
  const owner = await createSampledProject();
  owner.project.photoUploader.stop();
  const draft = await owner.project.photoFiles.storeImage(FAKE_IMAGE);
  await saveAndSync(owner, buildPhotoInputs([draft], { assetId: ASSET.id, sampleId: null }));
  const project = await restartWithoutLoading(owner);

  const counts = await observeLoad(project, () => project.photoUploader.uploads.getState().length);

  expect(counts).toEqual({ complete: 1 });
});

it('loads the samples on a second attempt after a read error', async () => {
  const owner = await createSampledProject();
  const { getMany } = owner.disk.values;
  const readValues = jest
    .spyOn(owner.disk.values, 'getMany')
    .mockImplementation((keys) =>
      SAMPLE_SEGMENT_KEY.test(keys[0]) ? Promise.reject(new Error('locked')) : getMany(keys),
    );
  const { replica, records } = await restartWithoutLoading(owner);
  await expect(replica.loadRecords()).rejects.toThrow('locked');
  readValues.mockImplementation(getMany);

  await replica.loadRecords();

  expect(records.getSamples()).toHaveLength(1);
});

it('treats a project whose samples are corrupt as not downloaded', async () => {
  const owner = await createSampledProject();
  const keys = await owner.disk.values.getAllKeys();
  await owner.disk.values.removeMany(keys.filter((key) => SAMPLE_SEGMENT_KEY.test(key)));
  const { replica, records, sync } = await restartWithoutLoading(owner);

  await replica.loadRecords();

  expect([records.getAssets(), sync.progress.getState().hasInitialData]).toEqual([[], false]);
});
