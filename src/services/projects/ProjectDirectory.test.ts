import { addDays } from 'date-fns';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import {
  addMember,
  buildAccess,
  createOwner,
  createProject,
  createUser,
  removeMember,
} from '@dev/testing/clients';

afterEach(() => jest.restoreAllMocks());

it('creates one project when the user retries after the server stored it', async () => {
  const server = createMemoryServer();
  const client = await createUser(server);
  server.failures.set('GET /projects', 'database_unavailable');
  await expect(createProject(client, {})).rejects.toThrow();
  server.failures.clear();

  await createProject(client, {});

  expect(server.state.projects.size).toBe(1);
});

it('joins a project when the user retries after the server accepted the invite', async () => {
  const owner = await createOwner(createMemoryServer());
  const { user, email } = await createUser(owner.backend);
  await owner.user.api.inviteMember(owner.project.id, { ...buildAccess(), email });
  const [invite] = (await user.api.listProjects()).invites;
  await user.api.acceptInvite(invite.id);

  await user.projects.acceptInvite(invite);

  expect(user.projects.listProjects()).toHaveLength(1);
});

it('reports a failed rotation without failing the refresh', async () => {
  const server = createMemoryServer();
  const owner = await createOwner(server);
  await removeMember(owner, await addMember(owner));
  server.failures.set('PUT /projects/{projectId}/keys', 'database_unavailable');

  await owner.user.projects.refreshProjects();

  expect(owner.user.projects.state.getState().error).toMatchObject({
    code: 'database_unavailable',
  });
});

it("keeps a project whose end date has passed only by the device's wrong clock", async () => {
  const server = createMemoryServer();
  const serverTime = new Date();
  let clockTime = serverTime;
  jest.spyOn(Date, 'now').mockImplementation(() => clockTime.getTime());
  // The in-memory server shares this process's clock, so the error is removed during its call.
  async function sendRequest(config) {
    const deviceTime = clockTime;
    clockTime = serverTime;
    const response = server.sendRequest(config);
    clockTime = deviceTime;
    return { ...(await response), headers: { date: serverTime.toUTCString() } };
  }
  const owner = await createOwner({ ...server, sendRequest });
  const editor = await addMember(owner, { expiresAt: addDays(serverTime, 7).toISOString() });
  clockTime = addDays(serverTime, 30);

  await editor.user.projects.refreshProjects();

  expect(editor.project.summary.value.status).toBe('ready');
});
