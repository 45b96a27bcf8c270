import { toAccessRequest } from '@/services/members/accessRequest';
import {
  leaveProject,
  removeMembership,
  sendInvite,
  updateMemberAccess,
} from '@/services/members/memberChanges';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { fetchMember, queueOffline } from '@dev/testing/accessClients';
import { buildAsset } from '@dev/testing/builders';
import {
  addMember,
  buildAccess,
  createOwner,
  getMembershipId,
  saveAndSync,
  syncMember,
} from '@dev/testing/clients';

const EMAIL = 'sam@example.org';

describe('assigning a queued asset', () => {
  async function createQueuedAsset() {
    const server = createMemoryServer();
    const owner = await createOwner(server);
    const asset = buildAsset();
    await queueOffline(owner, [asset]);
    return { server, owner, access: buildAccess({ assetScope: 'assigned', assetIds: [asset.id] }) };
  }

  it('pushes the asset first', async () => {
    const { owner, access } = await createQueuedAsset();

    await sendInvite(owner.project, EMAIL, access);

    expect(owner.project.outbox.getPendingWrites()).toEqual([]);
    expect(await fetchMember(owner, EMAIL)).toMatchObject(access);
  });

  it('is refused with a reason if the push fails', async () => {
    const { server, owner, access } = await createQueuedAsset();
    server.failures.set('POST /projects/{projectId}/writes', 'database_unavailable');

    await expect(sendInvite(owner.project, EMAIL, access)).rejects.toThrow(/have not synced yet/);
  });
});

it('retains the assignment of an asset that the member created during the edit', async () => {
  const owner = await createOwner(createMemoryServer());
  const editor = await addMember(owner, { assetScope: 'assigned' });
  const initialMember = await fetchMember(owner, editor.email);
  const asset = buildAsset();
  await saveAndSync(editor, [asset]);

  await updateMemberAccess(owner.project, initialMember, {
    ...toAccessRequest(initialMember),
    sampleScope: 'own',
  });

  expect(await fetchMember(owner, editor.email)).toMatchObject({
    sampleScope: 'own',
    assetIds: [asset.id],
  });
});

it('rotates the keyring as part of a removal', async () => {
  const owner = await createOwner(createMemoryServer());

  await removeMembership(owner.project, getMembershipId(await addMember(owner)));

  expect(owner.project.getKeyring().version).toBe(2);
});

it('pushes the queue before leaving', async () => {
  const owner = await createOwner(createMemoryServer());
  const editor = await addMember(owner);
  await queueOffline(editor, [buildAsset()]);

  await leaveProject(editor.project);

  await syncMember(owner);
  expect(owner.project.records.getAssets()).toHaveLength(1);
});

it('reports a committed change as a success when the refresh fails', async () => {
  const server = createMemoryServer();
  const owner = await createOwner(server);
  server.failures.set('GET /projects', 'database_unavailable');

  await expect(sendInvite(owner.project, EMAIL, buildAccess())).resolves.toBeUndefined();
});
