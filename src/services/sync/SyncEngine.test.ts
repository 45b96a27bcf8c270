import { range } from 'es-toolkit';

import { StorageError } from '@/utils/errors';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildSample } from '@dev/testing/builders';
import {
  addMember,
  addUnapprovedMember,
  changeAccess,
  createOwner,
  restartMember,
  saveAndSync,
  saveOffline,
  syncMember,
} from '@dev/testing/clients';

const asset = buildAsset();

/** `link.send` stands between the Editor and the server. Replace it to inject a fault. */
async function createTeam() {
  const server = createMemoryServer();
  const link = { send: server.sendRequest };
  const owner = await createOwner(server, { records: [asset] });
  const editor = await addMember({
    ...owner,
    backend: { ...server, sendRequest: (config) => link.send(config) },
  });
  return { server, link, owner, editor };
}

const listStatuses = ({ project }) => project.outbox.store.getState().map(({ status }) => status);

afterEach(() => jest.restoreAllMocks());

it('sends a write that was queued before a restart', async () => {
  const { owner, editor } = await createTeam();
  await saveOffline(editor, [buildSample({ assetId: asset.id })]);

  await syncMember(await restartMember(editor));

  await syncMember(owner);
  expect(owner.project.records.getSamples()).toHaveLength(1);
});

it('queues nothing when the disk is full', async () => {
  const { editor } = await createTeam();
  editor.device.setState({ isStorageFull: true });

  await expect(editor.project.saveRecords([buildSample({ assetId: asset.id })])).rejects.toThrow(
    StorageError,
  );

  expect(editor.project.records.getSamples()).toEqual([]);
});

it('refuses a record over 256 KB before it is queued', async () => {
  const { editor } = await createTeam();

  await expect(
    editor.project.saveRecords([buildAsset({ notes: 'x'.repeat(256 * 1024) })]),
  ).rejects.toThrow('too large');

  expect(listStatuses(editor)).toEqual([]);
});

it.each([
  ['a captive portal', { status: 200, data: '<html>Log in</html>' }],
  ['a portal that answers 403', { status: 403, data: '<html>Blocked</html>' }],
  ['a portal that answers with its own JSON', { status: 200, data: '{"captive":true}' }],
  ['a 502', { status: 502, data: 'Bad Gateway' }],
  ['a 429', { status: 429, data: '{"code":"rate_limited","message":""}' }],
])('keeps a write queued after %s', async (_name, response) => {
  const { link, editor } = await createTeam();
  await saveOffline(editor, [buildAsset()]);
  link.send = async (config) => ({ ...response, headers: {}, config });

  await editor.project.sync.syncNow();

  expect(listStatuses(editor)).toEqual(['pending']);
});

it('stores a write once when its response is lost', async () => {
  const { server, link, editor } = await createTeam();
  await saveOffline(editor, [{ ...asset, name: 'Edited' }]);
  link.send = (config) => server.sendRequest(config).then(() => Promise.reject(new Error('lost')));
  await editor.project.sync.syncNow();

  link.send = server.sendRequest;
  await syncMember(editor);

  expect(await editor.user.api.listRevisions(editor.project.id, asset.id)).toHaveLength(2);
});

it('empties the queue over a link that times out on a large batch', async () => {
  const { server, link, editor } = await createTeam();
  await saveOffline(
    editor,
    range(60).map(() => buildSample({ assetId: asset.id })),
  );
  link.send = (config) =>
    config.data?.length > 10_000
      ? Promise.reject(new Error('timeout'))
      : server.sendRequest(config);

  for (let passIndex = 0; passIndex < 6; passIndex++) await editor.project.sync.syncNow();

  expect(listStatuses(editor)).toEqual([]);
});

it('tells the author of an edit that lost to a later one', async () => {
  const { owner, editor } = await createTeam();
  await saveOffline(editor, [{ ...asset, name: 'Earlier' }]);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await saveAndSync(owner, [{ ...asset, name: 'Later' }]);

  await syncMember(editor);

  expect(editor.project.records.getAssets()).toMatchObject([{ name: 'Later' }]);
  expect(listStatuses(editor)).toEqual(['superseded']);
});

it('applies an edit from a device whose clock is years behind', async () => {
  const { owner, editor } = await createTeam();
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2001, 0));

  await saveAndSync(editor, [{ ...asset, name: 'Edited' }]);

  await syncMember(owner);
  expect(owner.project.records.getAssets()).toMatchObject([{ name: 'Edited' }]);
});

it('tells the author of a sample that arrives for a deleted asset', async () => {
  const { owner, editor } = await createTeam();
  await saveOffline(editor, [buildSample({ assetId: asset.id })]);
  await saveAndSync(owner, [{ ...asset, deleted: true }]);

  await syncMember(editor);

  expect(listStatuses(editor)).toEqual(['asset_deleted']);
});

it('keeps the queue of a demoted member as rejected writes', async () => {
  const { owner, editor } = await createTeam();
  await saveOffline(editor, [buildAsset()]);
  await changeAccess(owner, editor, { role: 'viewer' });

  await syncMember(editor);

  expect(listStatuses(editor)).toEqual(['forbidden']);
});

it('does not list a write as rejected if the server stored it before the demotion', async () => {
  const { server, link, owner, editor } = await createTeam();
  await saveOffline(editor, [buildAsset()]);
  link.send = (config) => server.sendRequest(config).then(() => Promise.reject(new Error('lost')));
  await editor.project.sync.syncNow();
  await changeAccess(owner, editor, { role: 'viewer' });

  link.send = server.sendRequest;
  await syncMember(editor);

  expect(listStatuses(editor)).toEqual([]);
});

it("pulls a teammate's change while the server defers the push", async () => {
  const { server, owner, editor } = await createTeam();
  await saveOffline(editor, [buildSample({ assetId: asset.id })]);
  await saveAndSync(owner, [buildAsset()]);
  server.failures.set('POST /projects/{projectId}/writes', 'rate_limited');

  await editor.project.sync.syncNow();

  expect(editor.project.records.getAssets()).toHaveLength(2);
});

it('rejects a write whose request the server can never accept', async () => {
  const { server, editor } = await createTeam();
  server.failures.set('POST /projects/{projectId}/writes', 'invalid_request');

  await saveAndSync(editor, [buildAsset()]);

  expect(listStatuses(editor)).toEqual(['invalid']);
});

it('downloads a corrupt cache again and keeps the queue', async () => {
  const { editor } = await createTeam();
  await saveOffline(editor, [buildSample({ assetId: asset.id })]);
  const keys = await editor.disk.values.getAllKeys();
  await editor.disk.values.removeMany(keys.filter((key) => key.endsWith('/record-cache/0')));

  const restartedEditor = await restartMember(editor);
  await syncMember(restartedEditor);

  expect(restartedEditor.project.records.getSamples()).toHaveLength(1);
});

it('lists a corrupt record and syncs the others', async () => {
  const { server, owner, editor } = await createTeam();
  const corruptAsset = buildAsset();
  await saveAndSync(owner, [corruptAsset, buildAsset()]);
  server.state.projects.get(owner.project.id).records.get(corruptAsset.id).envelope.ciphertext =
    'AAAA';

  await syncMember(editor);

  expect(editor.project.records.getAssets()).toHaveLength(2);
  expect(editor.project.sync.progress.getState().corruptRecords).toMatchObject([
    { id: corruptAsset.id },
  ]);
});

it('sends back a record that the server lost in a restore', async () => {
  const { server, owner, editor } = await createTeam();
  const sample = buildSample({ assetId: asset.id });
  await saveAndSync(editor, [sample]);
  server.state.projects.get(owner.project.id).records.delete(sample.id);
  server.state.serverEpoch = crypto.randomUUID();

  await syncMember(editor);

  await syncMember(owner);
  expect(owner.project.records.getSamples()).toMatchObject([
    { id: sample.id, createdBy: editor.user.userId },
  ]);
});

describe('after a push', () => {
  async function createTeamWithQueuedSample() {
    const team = await createTeam();
    await saveOffline(team.editor, [buildSample({ assetId: asset.id })]);
    return team;
  }

  it('does not pull if nobody else has written', async () => {
    const { editor } = await createTeamWithQueuedSample();
    const pullChanges = jest.spyOn(editor.user.api, 'pullChanges');

    await editor.project.sync.syncNow();

    expect(pullChanges).not.toHaveBeenCalled();
  });

  it("pulls a teammate's earlier change", async () => {
    const { owner, editor } = await createTeamWithQueuedSample();
    await saveAndSync(owner, [buildAsset()]);

    await editor.project.sync.syncNow();

    expect(editor.project.records.getAssets()).toHaveLength(2);
  });

  it('applies a narrower scope', async () => {
    const { owner, editor } = await createTeamWithQueuedSample();
    await changeAccess(owner, editor, { assetScope: 'assigned' });

    await editor.project.sync.syncNow();

    expect(editor.project.records.getAssets()).toEqual([]);
  });

  it('adopts the epoch of a restored server whose counter reaches the same value', async () => {
    const { server, editor } = await createTeamWithQueuedSample();
    const storedProject = server.state.projects.get(editor.project.id);
    storedProject.records.delete(asset.id);
    storedProject.changeSeq -= 1;
    server.state.serverEpoch = crypto.randomUUID();

    await editor.project.sync.syncNow();

    expect(editor.project.replica.checkpoint.serverEpoch).toBe(server.state.serverEpoch);
  });
});

it('reports the share of the changes that an interrupted first pull has reached', async () => {
  const owner = await createOwner(createMemoryServer(), {
    records: range(3).map(() => buildAsset()),
  });
  const editor = await addUnapprovedMember(owner);
  await owner.project.approveMember(editor.user.getOwnMemberKey());
  await editor.user.projects.refreshProjects();
  const firstPage = await editor.user.api.pullChanges(owner.project.id, 0, 1);
  jest
    .spyOn(editor.user.api, 'pullChanges')
    .mockResolvedValueOnce(firstPage)
    .mockRejectedValue(new Error('timeout'));

  await editor.project.sync.syncNow();

  expect(editor.project.sync.progress.getState().pulledFraction).toBe(1 / 4);
});
