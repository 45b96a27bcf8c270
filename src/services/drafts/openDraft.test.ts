import { openAssetDraft, openSampleDraft } from '@/services/drafts/openDraft';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { StorageError } from '@/utils/errors';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildPhoto, buildSample } from '@dev/testing/builders';
import { createOwner, restartMember, type TestMember } from '@dev/testing/clients';

const asset = buildAsset();
const sample = buildSample({ assetId: asset.id });
const photo = buildPhoto({ assetId: asset.id });

let owner: TestMember;
let project: ProjectSession;

beforeEach(async () => {
  owner = await createOwner(createMemoryServer(), { records: [asset, sample, photo] });
  project = owner.project;
});

describe('the draft of a new sample', () => {
  const buildDraft = () => ({ ...openSampleDraft(project, asset), changes: { count: '7' } });

  it('opens after a restart', async () => {
    const draft = buildDraft();
    await project.formDrafts.saveDraft(draft);

    const restartedOwner = await restartMember(owner);

    expect(openSampleDraft(restartedOwner.project, asset)).toEqual(draft);
  });

  it('opens from memory when the storage is full', async () => {
    const draft = buildDraft();
    owner.device.setState({ isStorageFull: true });

    await expect(project.formDrafts.saveDraft(draft)).rejects.toThrow(StorageError);

    expect(openSampleDraft(project, asset)).toEqual(draft);
  });

  it('does not open for another asset', async () => {
    await project.formDrafts.saveDraft(buildDraft());

    expect(openSampleDraft(project, buildAsset()).changes).toEqual({});
  });

  it('does not open for an edit of a saved sample', async () => {
    await project.formDrafts.saveDraft(buildDraft());

    expect(openSampleDraft(project, asset, sample).changes).toEqual({});
  });

  it('does not open if it was saved before the app was killed', async () => {
    await project.formDrafts.saveDraft({ ...buildDraft(), recordId: sample.id });

    expect(openSampleDraft(project, asset).changes).toEqual({});
  });
});

describe('the draft of a new asset', () => {
  const changes = { code: 'T-131', notes: 'Behind the shed' };

  beforeEach(() => project.formDrafts.saveDraft({ ...openAssetDraft(project, {}), changes }));

  it.each([{}, { code: 'T-131' }])('opens with the preset values %j', (presetValues) => {
    expect(openAssetDraft(project, { presetValues }).changes).toEqual(changes);
  });

  it.each([{ code: 'T-132' }, { position: { lat: -36.42, lng: 145.35, accuracyM: -1 } }])(
    'does not open with the preset values %j',
    (presetValues) => {
      expect(openAssetDraft(project, { presetValues }).changes).toEqual({});
    },
  );
});

it('omits a photo that an edit saved before the app was killed', async () => {
  await project.formDrafts.saveDraft({ ...openAssetDraft(project, { asset }), photos: [photo] });

  expect(openAssetDraft(project, { asset }).photos).toEqual([]);
});
