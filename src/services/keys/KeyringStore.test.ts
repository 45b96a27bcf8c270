import { createGrant } from '@/services/crypto/grants';
import { Keyring } from '@/services/crypto/Keyring';
import { webCryptoCipher } from '@dev/fakes/webCryptoCipher';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import type { StoredProject } from '@dev/memoryServer/state';
import { getStoredProject } from '@dev/testing/accessClients';
import {
  addMember,
  addUnapprovedMember,
  createOwner,
  removeMember,
  syncMember,
  type TestMember,
} from '@dev/testing/clients';

async function insertGrant(
  storedProject: StoredProject,
  member: TestMember,
  keyring: Keyring,
): Promise<void> {
  const grant = await createGrant(webCryptoCipher, keyring, member.user.getOwnMemberKey());
  storedProject.grants.push({ ...grant, keyVersion: keyring.version });
}

it('refuses a keyring that does not derive the project id', async () => {
  const server = createMemoryServer();
  const member = await addUnapprovedMember(await createOwner(server));
  const forgedKeyring = Object.assign(await Keyring.generate(webCryptoCipher), {
    projectId: member.project.id,
  });
  await insertGrant(getStoredProject(server, member), member, forgedKeyring);

  await member.project.refreshAccess();

  expect(member.project.keys.keyring).toBeNull();
});

it('refuses a keyring that does not extend the trusted one', async () => {
  const server = createMemoryServer();
  const owner = await createOwner(server);
  const firstKeyring = owner.project.getKeyring();
  await removeMember(owner, await addMember(owner));
  await syncMember(owner);
  const trustedKeyring = owner.project.getKeyring();
  const forkedKeyring = await Keyring.generate(
    webCryptoCipher,
    await Keyring.generate(webCryptoCipher, firstKeyring),
  );
  const storedProject = getStoredProject(server, owner);
  await insertGrant(storedProject, owner, forkedKeyring);
  storedProject.keyState.keyVersion = forkedKeyring.version;

  await owner.project.refreshAccess();

  expect(owner.project.keys.keyring).toBe(trustedKeyring);
});

it('refuses a keyring that the server has not committed', async () => {
  const server = createMemoryServer();
  const editor = await addMember(await createOwner(server));
  const uncommittedKeyring = await Keyring.generate(webCryptoCipher, editor.project.getKeyring());
  await insertGrant(getStoredProject(server, editor), editor, uncommittedKeyring);

  await editor.project.refreshAccess();

  expect(editor.project.getKeyring().version).toBe(1);
});
