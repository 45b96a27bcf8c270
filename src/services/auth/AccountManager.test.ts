import { attemptAsync } from 'es-toolkit';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { fetchMember, resetKey, resetKeyOnNewDevice } from '@dev/testing/accessClients';
import { buildAsset } from '@dev/testing/builders';
import {
  addMember,
  changeAccess,
  createOwner,
  createUser,
  getRecoveryKey,
  restartMember,
  signInClient,
  syncMember,
} from '@dev/testing/clients';

describe('a new device', () => {
  async function createDevices() {
    const firstClient = await createUser(createMemoryServer());
    const { user } = await signInClient(firstClient.backend, firstClient.email);
    return { firstClient, account: user.account };
  }

  it('starts locked', async () => {
    const { account } = await createDevices();

    expect(account.currentKey.getState()).toBeNull();
  });

  it('unlocks with the recovery key, whatever its case and separators', async () => {
    const { firstClient, account } = await createDevices();

    await account.addRecoveryKey(getRecoveryKey(firstClient).toLowerCase().replaceAll('-', ' '));

    expect(account.getOwnMemberKey()).toEqual(firstClient.user.getOwnMemberKey());
  });

  it.each([
    ['AAAA-BBBB', /not a whole recovery key/],
    ['AAAA-BBBB-CCCC-DDDD-EEEE-FFFF-G0', /does not match this account/],
  ])('rejects the recovery key %s', async (text, expectedMessage) => {
    const { account } = await createDevices();

    await expect(account.addRecoveryKey(text)).rejects.toThrow(expectedMessage);
  });

  it('stays locked with a recovery key from before a reset', async () => {
    const client = await createUser(createMemoryServer());
    const earlierKey = getRecoveryKey(client);
    await resetKey(client);
    const { user } = await signInClient(client.backend, client.email);

    await user.account.addRecoveryKey(earlierKey);

    expect(user.account.currentKey.getState()).toBeNull();
  });
});

describe('a reset', () => {
  it('publishes the key whose recovery key the user saved', async () => {
    const client = await createUser(createMemoryServer());
    const savedKey = await client.user.account.prepareNewKey();

    await client.user.account.resetKey(savedKey);

    expect(getRecoveryKey(client)).toBe(savedKey.recoveryKey);
  });

  it('keeps the saved recovery key when it is repeated after a lost response', async () => {
    const client = await createUser(createMemoryServer());
    const savedKey = await client.user.account.prepareNewKey();
    const { publicKey, encryptedPrivateKey } = savedKey;
    await client.user.api.setAccountKey({ publicKey, encryptedPrivateKey, isReset: true });
    await client.user.account.refreshProfile();

    await client.user.account.resetKey(savedKey);

    expect(getRecoveryKey(client)).toBe(savedKey.recoveryKey);
  });

  it('takes effect at the next profile refresh if its response was lost', async () => {
    const client = await createUser(createMemoryServer());
    const { publicKey, encryptedPrivateKey, recoveryKey } =
      await client.user.account.prepareNewKey();
    await client.user.api.setAccountKey({ publicKey, encryptedPrivateKey, isReset: true });

    await client.user.account.refreshProfile();

    expect(getRecoveryKey(client)).toBe(recoveryKey);
  });

  it('signs out the other devices', async () => {
    const owner = await createOwner(createMemoryServer());

    await resetKeyOnNewDevice(owner);

    await owner.user.projects.refreshIfOnline();
    expect(owner.auth.state.getState()).toEqual({ user: null, revokedEmail: owner.email });
  });

  it('needs approval again', async () => {
    const owner = await createOwner(createMemoryServer());

    const editor = await resetKeyOnNewDevice(await addMember(owner));

    await syncMember(owner);
    await syncMember(editor);
    expect(editor.project.summary.value.status).toBe('awaitingApproval');
  });

  it('needs no approval on an Owner’s device that holds the keyring', async () => {
    const owner = await createOwner(createMemoryServer());

    await resetKey(owner);

    await syncMember(owner);
    expect(await fetchMember(owner, owner.email)).toMatchObject({ isApproved: true });
  });

  it('leaves the device unlocked after more failures than the key store has slots', async () => {
    const owner = await createOwner(createMemoryServer());
    const recoveryKey = getRecoveryKey(owner);
    owner.device.setState({ isAirplaneMode: true });

    for (let attemptIndex = 0; attemptIndex < 8; attemptIndex++) {
      await attemptAsync(() => resetKey(owner));
    }

    expect(getRecoveryKey(await restartMember(owner))).toBe(recoveryKey);
  });
});

describe('an Owner who reset without their keyring', () => {
  it('is approved by a member whom they promote', async () => {
    const firstOwner = await createOwner(createMemoryServer(), { records: [buildAsset()] });
    const teammate = await addMember(firstOwner);
    const owner = await resetKeyOnNewDevice(firstOwner);
    await changeAccess(owner, teammate, { role: 'admin' });

    await teammate.project.approveMember(owner.user.getOwnMemberKey());

    await syncMember(owner);
    expect(owner.project.records.getAssets()).toHaveLength(1);
  });

  it('reopens the project, for their new key too, with a recovery key found later', async () => {
    const firstOwner = await createOwner(createMemoryServer(), { records: [buildAsset()] });
    const owner = await resetKeyOnNewDevice(firstOwner);

    await owner.user.account.addRecoveryKey(getRecoveryKey(firstOwner));

    await syncMember(owner);
    expect(owner.project.records.getAssets()).toHaveLength(1);
    expect(await fetchMember(owner, owner.email)).toMatchObject({ isApproved: true });
  });
});
