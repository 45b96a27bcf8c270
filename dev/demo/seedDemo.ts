import { createApi } from '@/api/createApi';
import { generateAccountKey } from '@/services/crypto/accountKey';
import { parseRecoveryKey } from '@/services/crypto/recoveryKey';
import type { Role } from '@/types/api';
import type { DemoProject } from '@dev/demo/demoRecords';
import { buildFruitFlyProject } from '@dev/demo/fruitFlyProject';
import { buildRiverProject, buildSoilProject } from '@dev/demo/surveyProjects';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '@dev/demo/testLogins';
import type { Backend } from '@dev/fakes/network';
import { webCryptoCipher } from '@dev/fakes/webCryptoCipher';
import {
  addMember,
  buildAccess,
  createProject,
  createUser,
  saveAndSync,
  signInClient,
  syncMember,
  type TestClient,
  type TestMember,
} from '@dev/testing/clients';
import { readSignInCode } from '@dev/testing/mailbox';

/** Creates the test logins and demo projects through the API, unless they already exist. */
export async function seedDemo(backend: Backend): Promise<void> {
  const owner = await signInTestLogin(backend, TEST_LOGINS.owner);
  if ((await owner.user.api.listProjects()).projects.length > 0)
    return owner.auth.signOut(owner.user);

  const admin = await signInTestLogin(backend, TEST_LOGINS.admin);
  const editor = await signInTestLogin(backend, TEST_LOGINS.editor);
  const viewer = await signInTestLogin(backend, TEST_LOGINS.viewer);
  const empty = await signInTestLogin(backend, TEST_LOGINS.empty);

  await createFruitFlyProject({ owner, admin, editor, viewer });
  await addMember(await uploadProject(admin, buildSoilProject()), { role: 'editor' }, owner);
  await addMember(await uploadProject(admin, buildRiverProject()), { role: 'viewer' }, owner);

  for (const { auth, user } of [owner, admin, editor, viewer, empty]) await auth.signOut(user);
}

/** A private copy of the main demo project, with a new account for each role. */
export async function createDemoTeam(backend: Backend): Promise<Record<Role, TestMember>> {
  return createFruitFlyProject({
    owner: await createUser(backend, TEST_LOGINS.owner.displayName),
    admin: await createUser(backend, TEST_LOGINS.admin.displayName),
    editor: await createUser(backend, TEST_LOGINS.editor.displayName),
    viewer: await createUser(backend, TEST_LOGINS.viewer.displayName),
  });
}

async function createFruitFlyProject(
  clients: Record<Role, TestClient>,
): Promise<Record<Role, TestMember>> {
  const { samples, ...project } = buildFruitFlyProject();
  const owner = await uploadProject(clients.owner, { ...project, samples: [] });
  const admin = await addMember(owner, { role: 'admin' }, clients.admin);
  const editor = await addMember(owner, { role: 'editor' }, clients.editor);
  const viewer = await addMember(owner, { role: 'viewer' }, clients.viewer);
  await owner.user.api.inviteMember(owner.project.id, {
    ...buildAccess(),
    email: 'sam@example.org',
  });

  const collectors = [editor, admin, editor, owner, editor];
  for (const collector of new Set(collectors)) {
    await saveAndSync(
      collector,
      samples.filter((_sample, index) => collectors[index % collectors.length] === collector),
    );
  }
  await syncMember(owner);
  return { owner, admin, editor, viewer };
}

function uploadProject(
  client: TestClient,
  { assets, samples, shapes, ...settings }: DemoProject,
): Promise<TestMember> {
  return createProject(client, { ...settings, records: [...assets, ...shapes, ...samples] });
}

async function signInTestLogin(backend: Backend, login: TestLogin): Promise<TestClient> {
  await registerTestLogin(backend, login);
  const client = await signInClient(backend, login.email);
  await client.user.account.addRecoveryKey(login.recoveryKey);
  return client;
}

/** Uses the API directly, because the app's own sign-in would generate a random recovery key. */
async function registerTestLogin(
  backend: Backend,
  { email, displayName, recoveryKey }: TestLogin,
): Promise<void> {
  const apiOptions = { adapters: backend, apiUrl: backend.apiUrl };
  await createApi(apiOptions).requestCode(email);
  const code = await readSignInCode(backend, email);
  const { token, account } = await createApi(apiOptions).verifyCode({
    email,
    code,
    deviceName: 'Demo data',
  });
  const api = createApi({ ...apiOptions, token });

  if (account.keys.length === 0) {
    const { publicKey, encryptedPrivateKey } = await generateAccountKey(
      webCryptoCipher,
      parseRecoveryKey(recoveryKey) ?? undefined,
    );
    await api.setDisplayName(displayName);
    await api.setPassword(TEST_PASSWORD);
    await api.setAccountKey({ publicKey, encryptedPrivateKey, isReset: false });
  }
  await api.signOut();
}
