import { loadFormDraft } from '@/services/records/formDraft';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildPhoto } from '@dev/testing/builders';
import { createOwner, restartMember } from '@dev/testing/clients';

const DRAFT_NAME = 'asset/new';
const CHANGES = { name: 'Weir north' };

it('returns the stored draft after a restart', async () => {
  const owner = await createOwner(createMemoryServer());
  const draft = { ...(await loadFormDraft(owner.project, DRAFT_NAME)), changes: CHANGES };
  await owner.project.drafts.saveDraft(DRAFT_NAME, draft);

  const { project } = await restartMember(owner);

  expect(await loadFormDraft(project, DRAFT_NAME)).toEqual(draft);
});

it('ignores the draft of a new record that was saved before the app was killed', async () => {
  const asset = buildAsset();
  const { project } = await createOwner(createMemoryServer(), { records: [asset] });
  const emptyDraft = await loadFormDraft(project, DRAFT_NAME);
  await project.drafts.saveDraft(DRAFT_NAME, {
    ...emptyDraft,
    recordId: asset.id,
    changes: CHANGES,
  });

  const draft = await loadFormDraft(project, DRAFT_NAME);

  expect(draft.changes).toEqual({});
});

it('omits a photo that an edit saved before the app was killed', async () => {
  const asset = buildAsset();
  const photo = buildPhoto({ assetId: asset.id });
  const { project } = await createOwner(createMemoryServer(), { records: [asset, photo] });
  const emptyDraft = await loadFormDraft(project, DRAFT_NAME, asset.id);
  await project.drafts.saveDraft(DRAFT_NAME, { ...emptyDraft, photos: [photo] });

  const draft = await loadFormDraft(project, DRAFT_NAME, asset.id);

  expect(draft.photos).toEqual([]);
});
