import { openSampleDraft } from '@/services/drafts/openDraft';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildSample } from '@dev/testing/builders';
import {
  addMember,
  createOwner,
  removeMember,
  restartClient,
  restartMember,
  saveAndSync,
  saveOffline,
  syncMember,
} from '@dev/testing/clients';
import { corruptValue } from '@dev/testing/corruptValue';

const ASSET = buildAsset();
const SAMPLE = buildSample({ assetId: ASSET.id });

async function createTeam() {
  const owner = await createOwner(createMemoryServer(), { records: [ASSET] });
  return { owner, editor: await addMember(owner) };
}

async function restartAndRefresh(member) {
  const { user } = await restartClient(member);
  await user.projects.refreshProjects();
  return user.projects.getProject(member.project.id);
}

afterEach(() => jest.restoreAllMocks());

describe('a corrupt stored value', () => {
  it.each([
    'project-listing',
    'summary',
    'members',
    'keyring',
    'record-cache/manifest',
    'outbox/manifest',
  ])('does not stop the queue from being sent: %s', async (name) => {
    const { owner, editor } = await createTeam();
    await saveOffline(editor, [SAMPLE]);
    await corruptValue(editor.disk, name);

    await (await restartAndRefresh(editor)).sync.syncNow();

    await syncMember(owner);
    expect(owner.project.records.getSamples()).toHaveLength(1);
  });

  it.each(['project-listing', 'summary', 'keyring'])(
    "does not keep a removed member's cache on the device: %s",
    async (name) => {
      const { owner, editor } = await createTeam();
      await editor.project.formDrafts.saveDraft(openSampleDraft(editor.project, ASSET));
      await corruptValue(editor.disk, name);
      await removeMember(owner, editor);

      const { replica, records } = await restartAndRefresh(editor);

      await replica.loadRecords();
      expect(records.getAssets()).toEqual([]);
    },
  );

  it('does not hide the unsent work of a removed member', async () => {
    const { owner, editor } = await createTeam();
    await saveOffline(editor, [SAMPLE]);
    await corruptValue(editor.disk, 'summary');
    await removeMember(owner, editor);

    const { outbox } = await restartAndRefresh(editor);

    expect(outbox.getRejectedWrites()).toMatchObject([{ record: { id: SAMPLE.id } }]);
  });

  it('loses only its own segment of the outbox', async () => {
    const { editor } = await createTeam();
    await saveOffline(editor, [buildAsset({ notes: 'x'.repeat(40_000) })]);
    await saveOffline(editor, [SAMPLE]);
    await corruptValue(editor.disk, 'outbox/0');

    const { project } = await restartMember(editor);

    expect(project.outbox.getPendingWrites()).toMatchObject([{ record: { id: SAMPLE.id } }]);
  });
});

describe('a failing cipher', () => {
  const injectCipherFailure = () =>
    jest.spyOn(crypto.subtle, 'decrypt').mockRejectedValue(new Error('cipher failed'));

  it('does not make a pull skip a record', async () => {
    const { owner, editor } = await createTeam();
    await saveAndSync(owner, [SAMPLE]);
    const decrypt = injectCipherFailure();
    await editor.project.sync.syncNow();
    decrypt.mockRestore();

    await syncMember(editor);

    expect(editor.project.records.getSamples()).toHaveLength(1);
  });

  it('does not make a member wait for approval after a rotation', async () => {
    const { owner, editor } = await createTeam();
    await removeMember(owner, await addMember(owner));
    await syncMember(owner);
    injectCipherFailure();

    await expect(editor.user.projects.refreshProjects()).rejects.toThrow('cipher failed');

    expect(editor.project.summary.value.status).toBe('ready');
  });
});
