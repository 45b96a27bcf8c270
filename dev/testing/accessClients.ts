import type { Member } from '@/types/api';
import type { RecordInput } from '@/types/records';
import type { MemoryServer } from '@dev/memoryServer/createMemoryServer';
import type { StoredProject } from '@dev/memoryServer/state';
import { signInClient, type TestClient, type TestMember } from '@dev/testing/clients';

export async function resetKey({ user }: TestClient): Promise<void> {
  await user.account.resetKey(await user.account.prepareNewKey());
}

/** Signs in on a new device without the recovery key, and resets the account key there. */
export async function resetKeyOnNewDevice(member: TestMember): Promise<TestMember> {
  const client = await signInClient(member.backend, member.email);
  await resetKey(client);
  await client.user.projects.refreshProjects();
  return { ...client, project: client.user.projects.getProject(member.project.id) };
}

/** Returns the server's current version of the membership or invite for `email`. */
export async function fetchMember(manager: TestMember, email: string): Promise<Member> {
  const { members } = await manager.user.api.listMembers(manager.project.id);
  const member = members.find((candidate) => candidate.email === email);
  if (!member) throw new Error(`No membership has email ${email}`);
  return member;
}

/** Saves `records` without a connection, so they stay in the queue until the next sync. */
export async function queueOffline(member: TestMember, records: RecordInput[]): Promise<void> {
  member.device.setState({ isAirplaneMode: true });
  await member.project.saveRecords(records);
  member.device.setState({ isAirplaneMode: false });
}

/** Gives direct access to the in-memory server's rows, as a database administrator has. */
export function getStoredProject(server: MemoryServer, { project }: TestMember): StoredProject {
  const storedProject = server.state.projects.get(project.id);
  if (!storedProject) throw new Error(`server has no project ${project.id}`);
  return storedProject;
}
