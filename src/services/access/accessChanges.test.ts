import { addDays } from 'date-fns';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { queueOffline } from '@dev/testing/accessClients';
import { buildAsset, buildSample } from '@dev/testing/builders';
import {
  addMember,
  changeAccess,
  createOwner,
  removeMember,
  restartMember,
  saveAndSync,
  syncMember,
  type TestMember,
} from '@dev/testing/clients';

afterEach(() => jest.restoreAllMocks());

describe('a narrower scope', () => {
  it('removes unassigned assets and their samples from the device’s storage', async () => {
    const [assignedAsset, hiddenAsset] = [buildAsset(), buildAsset()];
    const hiddenSample = buildSample({ assetId: hiddenAsset.id });
    const owner = await createOwner(createMemoryServer(), {
      records: [assignedAsset, hiddenAsset, hiddenSample],
    });
    const editor = await addMember(owner);

    await changeAccess(owner, editor, { assetScope: 'assigned', assetIds: [assignedAsset.id] });
    await syncMember(editor);

    const { records } = (await restartMember(editor)).project;
    expect(records.getAssets()).toMatchObject([{ id: assignedAsset.id }]);
    expect(records.findById(hiddenSample.id)).toBeUndefined();
  });

  it('removes teammates’ samples and retains the member’s own', async () => {
    const asset = buildAsset();
    const ownSample = buildSample({ assetId: asset.id });
    const owner = await createOwner(createMemoryServer(), {
      records: [asset, buildSample({ assetId: asset.id })],
    });
    const editor = await addMember(owner);
    await queueOffline(editor, [ownSample]);

    await changeAccess(owner, editor, { sampleScope: 'own' });
    await syncMember(editor);

    expect(editor.project.records.getSamples()).toMatchObject([{ id: ownSample.id }]);
  });

  it('refuses to queue a change to a teammate’s record', async () => {
    const asset = buildAsset();
    const owner = await createOwner(createMemoryServer(), { records: [asset] });
    const editor = await addMember(owner, { editScope: 'own' });

    const save = editor.project.saveRecords([{ ...asset, name: 'Renamed' }]);

    await expect(save).rejects.toThrow(/does not allow that change/);
  });

  it('does not block the queue when a new asset has the code of a hidden one', async () => {
    const owner = await createOwner(createMemoryServer(), {
      records: [buildAsset({ code: 'T-014' })],
    });
    const editor = await addMember(owner, { assetScope: 'assigned' });
    const asset = buildAsset({ code: 't-014' });

    await saveAndSync(editor, [asset, buildSample({ assetId: asset.id })]);

    await syncMember(owner);
    expect(editor.project.outbox.store.getState()).toEqual([]);
    expect(owner.project.records.getAssetSamples(asset.id)).toHaveLength(1);
  });
});

describe('the end of access', () => {
  async function listProjectKeys({ disk, project }: TestMember): Promise<string[]> {
    return (await disk.values.getAllKeys()).filter((key) => key.includes(project.id));
  }

  it('deletes the project from a removed member’s device', async () => {
    const owner = await createOwner(createMemoryServer(), { records: [buildAsset()] });
    const editor = await addMember(owner);

    await removeMember(owner, editor);
    await editor.project.refreshAccess();

    expect(await listProjectKeys(editor)).toEqual([]);
  });

  it('deletes the project from an offline device at the end date', async () => {
    const endDate = addDays(Date.now(), 1);
    const owner = await createOwner(createMemoryServer(), { records: [buildAsset()] });
    const editor = await addMember(owner, { expiresAt: endDate.toISOString() });
    editor.device.setState({ isAirplaneMode: true });

    jest.spyOn(Date, 'now').mockReturnValue(endDate.getTime());
    await editor.user.projects.pruneProjects();

    expect(await listProjectKeys(editor)).toEqual([]);
  });
});

type AccessChange = (owner: TestMember, editor: TestMember) => Promise<unknown>;

const restoreEditorAccess: AccessChange = async (owner, editor) => {
  await changeAccess(owner, editor, {});
  await owner.project.approveMember(editor.user.getOwnMemberKey());
};

describe.each<[string, AccessChange, AccessChange]>([
  [
    'demoted',
    (owner, editor) => changeAccess(owner, editor, { role: 'viewer' }),
    restoreEditorAccess,
  ],
  [
    'expired',
    (owner, editor) => changeAccess(owner, editor, { expiresAt: '2020-01-01T00:00:00Z' }),
    restoreEditorAccess,
  ],
  ['removed', removeMember, (owner, editor) => addMember(owner, {}, editor)],
])('work queued offline by a member since %s', (_name, endAccess, restoreAccess) => {
  async function createRejectedWrite() {
    const owner = await createOwner(createMemoryServer());
    const editor = await addMember(owner);
    await queueOffline(editor, [buildAsset({ name: 'Queued' })]);
    await endAccess(owner, editor);
    await syncMember(owner);
    await syncMember(editor);
    return { owner, editor };
  }

  it('is rejected and retained', async () => {
    const { editor } = await createRejectedWrite();

    expect(editor.project.outbox.getRejectedWrites()).toMatchObject([
      { record: { name: 'Queued' } },
    ]);
  });

  it('reaches the team when retried after access returns', async () => {
    const { owner, editor } = await createRejectedWrite();
    await restoreAccess(owner, editor);
    await syncMember(editor);

    await editor.project.retryWrites(editor.project.outbox.getRejectedWrites());

    await syncMember(editor);
    await syncMember(owner);
    expect(owner.project.records.getAssets()).toMatchObject([{ name: 'Queued' }]);
  });
});
