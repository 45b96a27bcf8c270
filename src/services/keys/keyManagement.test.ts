import { pick } from 'es-toolkit';

import { decryptEnvelope } from '@/services/crypto/envelopes';
import { Keyring } from '@/services/crypto/Keyring';
import { webCryptoCipher } from '@dev/fakes/webCryptoCipher';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { getStoredProject, queueOffline, resetKeyOnNewDevice } from '@dev/testing/accessClients';
import { buildAsset, buildMembership } from '@dev/testing/builders';
import {
  addMember,
  addUnapprovedMember,
  changeAccess,
  createOwner,
  createUser,
  removeMember,
  saveAndSync,
  syncMember,
  type TestClient,
  type TestMember,
} from '@dev/testing/clients';

const getStatus = ({ project }: TestMember) => project.summary.value.status;

/** Runs `task` after `manager` has read the key state and before their next update arrives. */
function runBeforeKeyUpdate(manager: TestMember, task: () => Promise<void>): void {
  const { api } = manager.user;
  const { updateProjectKeys } = api;
  jest.spyOn(api, 'updateProjectKeys').mockImplementationOnce(async (...args) => {
    await task();
    return updateProjectKeys(...args);
  });
}

describe('approval', () => {
  it('gives no keyring to a member who has only accepted the invite', async () => {
    const owner = await createOwner(createMemoryServer());
    const member = await addUnapprovedMember(owner);

    await syncMember(owner);
    await syncMember(member);

    expect(member.project.keys.keyring).toBeNull();
  });

  it('lets a member read records from before a rotation', async () => {
    const asset = buildAsset();
    const owner = await createOwner(createMemoryServer(), { records: [asset] });
    await removeMember(owner, await addMember(owner));
    await syncMember(owner);

    const member = await addMember(owner);

    expect(member.project.records.getAssets()).toMatchObject([{ id: asset.id }]);
  });

  it('fails if the key changed after its fingerprint was shown', async () => {
    const owner = await createOwner(createMemoryServer());
    const member = await addUnapprovedMember(owner);
    const displayedKey = member.user.getOwnMemberKey();
    await resetKeyOnNewDevice(member);

    const approval = owner.project.approveMember(displayedKey);

    await expect(approval).rejects.toMatchObject({ code: 'key_revision_conflict' });
  });
});

describe('an approval that races a rotation', () => {
  async function createRace() {
    const owner = await createOwner(createMemoryServer());
    const admin = await addMember(owner, { role: 'admin' });
    const newMember = await addUnapprovedMember(owner);
    await removeMember(owner, await addMember(owner));

    async function listKeyVersions(): Promise<number[]> {
      const members = [owner, admin, newMember];
      for (const member of members) await syncMember(member);
      return members.map(({ project }) => project.getKeyring().version);
    }
    const approveKey = () => admin.project.approveMember(newMember.user.getOwnMemberKey());
    return { owner, admin, approveKey, listKeyVersions };
  }

  it('gives every member the new key if the rotation commits first', async () => {
    const { owner, admin, approveKey, listKeyVersions } = await createRace();
    runBeforeKeyUpdate(admin, owner.project.refreshAccess);

    await approveKey();

    expect(await listKeyVersions()).toEqual([2, 2, 2]);
  });

  it('gives every member the new key if the approval commits first', async () => {
    const { owner, approveKey, listKeyVersions } = await createRace();
    runBeforeKeyUpdate(owner, approveKey);

    await owner.project.refreshAccess();

    expect(await listKeyVersions()).toEqual([2, 2, 2]);
  });
});

describe('rotation', () => {
  it('makes later records undecryptable with the keys of a removed member', async () => {
    const owner = await createOwner(createMemoryServer());
    const editor = await addMember(owner);
    const retainedKeyring = editor.project.getKeyring();
    await removeMember(owner, editor);
    await syncMember(owner);
    const { cursor } = owner.project.replica.checkpoint;

    await saveAndSync(owner, [buildAsset()]);

    const { records } = await owner.user.api.pullChanges(owner.project.id, cursor, 10);
    // Repeating the old key as version 2 makes the cipher, and not a version check, reject it.
    const { dataKeys } = retainedKeyring;
    const keyring = await Keyring.importKeys(webCryptoCipher, [...dataKeys, ...dataKeys]);
    const results = await Promise.all(records.map((record) => decryptEnvelope(keyring, record)));
    expect(results).toEqual([null]);
  });

  it('follows an expiry', async () => {
    const owner = await createOwner(createMemoryServer());
    await changeAccess(owner, await addMember(owner), { expiresAt: '2020-01-01T00:00:00Z' });

    await syncMember(owner);

    expect(owner.project.getKeyring().version).toBe(2);
  });

  it('accepts the queue of a member who was offline during it', async () => {
    const owner = await createOwner(createMemoryServer());
    const editor = await addMember(owner);
    await queueOffline(editor, [buildAsset({ name: 'Queued' })]);
    await removeMember(owner, await addMember(owner));
    await syncMember(owner);

    await editor.project.sync.syncNow();

    await syncMember(owner);
    expect(owner.project.records.getAssets()).toMatchObject([{ name: 'Queued' }]);
  });

  it('requires new approvals after a server restore loses it', async () => {
    const server = createMemoryServer();
    const owner = await createOwner(server);
    const editor = await addMember(owner);
    await removeMember(owner, await addMember(owner));
    const backup = pick(getStoredProject(server, owner), ['keyState', 'grants']);
    await syncMember(owner);

    Object.assign(getStoredProject(server, owner), backup);
    await syncMember(owner);
    await syncMember(editor);

    expect([getStatus(owner), getStatus(editor)]).toEqual(['ready', 'awaitingApproval']);
  });
});

describe('rows written directly to the database', () => {
  async function createScenario() {
    const server = createMemoryServer();
    const owner = await createOwner(server);
    const editor = await addMember(owner);
    const outsider = await createUser(server);
    const storedProject = getStoredProject(server, owner);

    async function rotateAndListGrantedKeys(): Promise<string[]> {
      await removeMember(owner, await addMember(owner));
      await syncMember(owner);
      return storedProject.grants.map(({ publicKey }) => publicKey);
    }
    const findAccount = ({ email }: TestClient) =>
      server.state.accounts.find((account) => account.email === email) ?? null;
    return { editor, outsider, storedProject, findAccount, rotateAndListGrantedKeys };
  }

  it('grants nothing to an inserted membership', async () => {
    const { outsider, storedProject, findAccount, rotateAndListGrantedKeys } =
      await createScenario();

    storedProject.memberships.push({
      ...buildMembership({ role: 'admin' }),
      assetIds: [],
      email: outsider.email,
      account: findAccount(outsider),
      inviterName: 'Nobody',
      addedAt: '2027-01-01T00:00:00Z',
    });

    expect(await rotateAndListGrantedKeys()).not.toContain(
      outsider.user.getOwnMemberKey().publicKey,
    );
  });

  it('grants nothing to a public key that replaces an approved one', async () => {
    const { editor, outsider, findAccount, rotateAndListGrantedKeys } = await createScenario();

    findAccount(editor)?.keys.splice(0, 1, ...outsider.user.account.profile.value.keys);

    expect(await rotateAndListGrantedKeys()).not.toContain(
      outsider.user.getOwnMemberKey().publicKey,
    );
  });
});
