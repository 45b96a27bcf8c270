import type { UserSession } from '@/services/auth/Authenticator';
import { createCoreServices, type CoreServices } from '@/services/createCoreServices';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { NewProject } from '@/services/projects/sendNewProject';
import { DEFAULT_MARKER_COLOR } from '@/theme/colors';
import type { Schemas } from '@/types/api';
import type { RecordInput } from '@/types/records';
import { createFakeServiceAdapters } from '@dev/fakes/createFakeServiceAdapters';
import { createFakeDevice, type FakeDevice } from '@dev/fakes/device';
import type { Backend } from '@dev/fakes/network';
import { createMemoryDisk, type FakeDisk } from '@dev/fakes/storage';
import { webCryptoCipher } from '@dev/fakes/webCryptoCipher';
import { readSignInCode } from '@dev/testing/mailbox';

/** The app's real services on a fake device, without screens. It polls nothing and opens no socket. */
export interface TestClient extends CoreServices {
  backend: Backend;
  device: FakeDevice;
  disk: FakeDisk;
  email: string;
  user: UserSession;
}

export interface TestMember extends TestClient {
  project: ProjectSession;
}

type AccessOverrides = Partial<Schemas['MemberAccessRequest']>;

export function generateEmail(): string {
  return `user-${crypto.randomUUID().slice(0, 8)}@example.org`;
}

export function buildAccess(overrides: AccessOverrides = {}): Schemas['MemberAccessRequest'] {
  return {
    role: 'editor',
    assetScope: 'all',
    sampleScope: 'all',
    editScope: 'all',
    expiresAt: null,
    assetIds: [],
    ...overrides,
  };
}

/** Signs in on a new device. If the account already has a key, the device is locked. */
export async function signInClient(
  backend: Backend,
  email = generateEmail(),
  disk = createMemoryDisk(),
  cipher = webCryptoCipher,
): Promise<TestClient> {
  const device = createFakeDevice();
  const adapters = { ...createFakeServiceAdapters(device, disk, backend), cipher };
  const services = await createCoreServices(adapters, backend.apiUrl);
  await services.auth.requestCode(email);
  const user = await services.auth.signInWithCode(email, await readSignInCode(backend, email));
  return { ...services, backend, device, disk, email, user };
}

export async function createUser(
  backend: Backend,
  displayName = 'Maya Okafor',
): Promise<TestClient> {
  const client = await signInClient(backend);
  await client.user.account.setDisplayName(displayName);
  await client.user.account.isRecoveryKeySaved.setValue(true);
  return client;
}

export function getRecoveryKey({ user }: TestClient): string {
  const key = user.account.currentKey.getState();
  if (!key) throw new Error('currentKey is null: the client is locked');
  return key.recoveryKey;
}

/** Creates a user and a project whose `records` are on the server. */
export async function createOwner(
  backend: Backend,
  options: ProjectOptions = {},
): Promise<TestMember> {
  return createProject(await createUser(backend), options);
}

export type ProjectOptions = Partial<NewProject> & { records?: readonly RecordInput[] };

export async function createProject(
  client: TestClient,
  { records = [], ...settings }: ProjectOptions,
): Promise<TestMember> {
  const defaults = {
    name: 'Alder Valley fruit fly',
    description: '',
    defaultMarkerColor: DEFAULT_MARKER_COLOR,
    fields: [],
  };
  const owner = {
    ...client,
    project: await client.user.projects.createProject({ ...defaults, ...settings }),
  };
  await saveAndSync(owner, records);
  return owner;
}

/** Invites a new user, or `client`, who accepts. Their key is not approved. */
export async function addUnapprovedMember(
  manager: TestMember,
  access: AccessOverrides = {},
  client?: TestClient,
): Promise<TestMember> {
  const invitee = client ?? (await createUser(manager.backend, 'Jun Li'));
  const { projects } = invitee.user;
  await manager.user.api.inviteMember(manager.project.id, {
    ...buildAccess(access),
    email: invitee.email,
  });

  await projects.refreshProjects();
  const invites = projects.state
    .getState()
    .invites.filter(({ projectId }) => projectId === manager.project.id);
  for (const invite of invites) await projects.acceptInvite(invite);
  return { ...invitee, project: projects.getProject(manager.project.id) };
}

/** Adds an approved member, by default an unrestricted Editor, whose device is in sync. */
export async function addMember(
  manager: TestMember,
  access: AccessOverrides = {},
  client?: TestClient,
): Promise<TestMember> {
  const member = await addUnapprovedMember(manager, access, client);
  await manager.project.approveMember(member.user.getOwnMemberKey());
  await syncMember(member);
  return member;
}

export function getMembershipId({ project }: TestMember): string {
  return project.summary.value.membership.id;
}

export function changeAccess(
  manager: TestMember,
  member: TestMember,
  access: AccessOverrides,
): Promise<void> {
  return manager.user.api.updateMember(
    manager.project.id,
    getMembershipId(member),
    buildAccess(access),
  );
}

export function removeMember(manager: TestMember, member: TestMember): Promise<void> {
  return manager.user.api.removeMember(manager.project.id, getMembershipId(member));
}

/** Refreshes access, pushes and pulls. Throws if the sync fails. */
export async function syncMember({ user, project }: TestMember): Promise<void> {
  await user.projects.refreshProjects();
  await project.sync.syncNow();
  const { error } = project.sync.progress.getState();
  if (error) throw error;
}

export async function saveAndSync(
  member: TestMember,
  records: readonly RecordInput[],
): Promise<void> {
  await member.project.saveRecords(records);
  await syncMember(member);
}

/** Queues `records` without starting a sync. */
export async function saveOffline(
  member: TestMember,
  records: readonly RecordInput[],
): Promise<void> {
  member.device.setState({ isAirplaneMode: true });
  await member.project.saveRecords(records);
  member.device.setState({ isAirplaneMode: false });
}

/** Starts the services again from the client's disk, as after the app is killed. */
export async function restartClient(client: TestClient): Promise<TestClient> {
  const { backend, device, disk } = client;
  await client.user.projects.stop();

  const services = await createCoreServices(
    createFakeServiceAdapters(device, disk, backend),
    backend.apiUrl,
  );
  const { user } = services.auth.state.getState();
  if (!user) throw new Error('The disk holds no session');
  return { ...client, ...services, user };
}

export async function restartMember(member: TestMember): Promise<TestMember> {
  const client = await restartClient(member);
  const project = client.user.projects.getProject(member.project.id);
  await project.replica.loadRecords();
  return { ...client, project };
}
