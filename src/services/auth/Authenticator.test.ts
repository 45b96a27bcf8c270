import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { queueOffline } from '@dev/testing/accessClients';
import { buildAsset } from '@dev/testing/builders';
import {
  addMember,
  createOwner,
  restartMember,
  signInClient,
  type TestMember,
} from '@dev/testing/clients';

async function createEditorWithQueuedAsset(): Promise<TestMember> {
  const editor = await addMember(await createOwner(createMemoryServer()));
  await queueOffline(editor, [buildAsset()]);
  return editor;
}

const signOut = ({ auth, user }: TestMember) => auth.signOut(user);

async function receiveUnauthenticated({ user }: TestMember): Promise<void> {
  await user.api.signOut();
  await user.projects.refreshIfOnline();
}

describe.each([
  ['a sign-out', signOut],
  ['a 401', receiveUnauthenticated],
])('after %s', (_name, endSession) => {
  it('has no user', async () => {
    const editor = await createEditorWithQueuedAsset();

    await endSession(editor);

    expect(editor.auth.state.getState().user).toBeNull();
  });

  it('sends the queue when the same user signs in again, with no unlock', async () => {
    const editor = await createEditorWithQueuedAsset();
    await endSession(editor);

    const { user } = await signInClient(editor.backend, editor.email, editor.disk);
    await user.projects.getProject(editor.project.id).sync.syncNow();

    expect(user.account.currentKey.getState()).not.toBeNull();
    expect((await user.api.listProjects()).projects).toMatchObject([{ assetCount: 1 }]);
  });

  it('shows none of the queue to a teammate who signs in on the device', async () => {
    const owner = await createOwner(createMemoryServer());
    const editor = await addMember(owner);
    await queueOffline(editor, [buildAsset()]);
    await endSession(editor);

    const { user } = await signInClient(owner.backend, owner.email, editor.disk);
    await user.projects.refreshProjects();

    expect(user.projects.getProject(owner.project.id).outbox.getPendingWrites()).toEqual([]);
  });
});

it('does not resume a session that was signed out offline', async () => {
  const owner = await createOwner(createMemoryServer());
  owner.device.setState({ isAirplaneMode: true });

  await signOut(owner);

  await expect(restartMember(owner)).rejects.toThrow('no session');
});

describe('deleting the account', () => {
  it('removes its data and keys from the device', async () => {
    const { auth, user, disk } = await createEditorWithQueuedAsset();

    await auth.deleteAccount(user);

    const storedKeys = [...(await disk.values.getAllKeys()), ...(await disk.secrets.getAllKeys())];
    expect(storedKeys.filter((key) => key.includes(user.userId))).toEqual([]);
  });

  it('is refused for an Owner, who stays signed in', async () => {
    const { auth, user } = await createOwner(createMemoryServer());

    await expect(auth.deleteAccount(user)).rejects.toMatchObject({ code: 'owns_projects' });
    expect(auth.state.getState().user).toBe(user);
  });
});
