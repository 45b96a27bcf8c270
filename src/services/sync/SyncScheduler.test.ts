import { waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { SyncScheduler } from '@/services/sync/SyncScheduler';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync } from '@dev/testing/clients';

const cleanups = [];

async function startScheduler(member, { isProjectOpen }) {
  const scheduler = new SyncScheduler(member.user);
  cleanups.push(scheduler.start());
  if (isProjectOpen) cleanups.push(scheduler.watchProject(member.project));

  await scheduler.refreshAll();
  await member.project.sync.syncNow();
}

afterEach(() => {
  cleanups.splice(0).forEach((cleanup) => cleanup());
  jest.useRealTimers();
});

it("pulls a teammate's change on a live notice", async () => {
  const owner = await createOwner(createMemoryServer());
  const editor = await addMember(owner);
  await startScheduler(editor, { isProjectOpen: true });

  await saveAndSync(owner, [buildAsset()]);

  await waitFor(() => expect(editor.project.records.getAssets()).toHaveLength(1));
});

it('polls after 10 s while the socket is down', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const owner = await createOwner({ ...createMemoryServer(), openSocket: () => ({ close: noop }) });
  await startScheduler(owner, { isProjectOpen: true });
  const pullChanges = jest.spyOn(owner.user.api, 'pullChanges');

  await jest.advanceTimersByTimeAsync(10_000);
  await owner.user.projects.refreshProjects();
  await owner.project.sync.runExclusive(async () => undefined);

  expect(pullChanges).toHaveBeenCalledTimes(1);
});

it('pushes the queue of a project that is not open when the device reconnects', async () => {
  const owner = await createOwner(createMemoryServer());
  await startScheduler(owner, { isProjectOpen: false });
  owner.device.setState({ isAirplaneMode: true });
  await owner.project.saveRecords([buildAsset()]);

  owner.device.setState({ isAirplaneMode: false });

  await waitFor(() => expect(owner.project.outbox.getPendingWrites()).toEqual([]));
});

it('closes the socket in the background', async () => {
  const server = createMemoryServer();
  const owner = await createOwner(server);
  await startScheduler(owner, { isProjectOpen: true });

  owner.device.setState({ isForeground: false });

  expect(server.state.sockets.size).toBe(0);
});

it("does not pull on the notice of the device's own push", async () => {
  const owner = await createOwner(createMemoryServer());
  await startScheduler(owner, { isProjectOpen: true });
  const pullChanges = jest.spyOn(owner.user.api, 'pullChanges');
  const syncToCursor = jest.spyOn(owner.project.sync, 'syncToCursor');

  await owner.project.saveRecords([buildAsset()]);

  await waitFor(() => expect(syncToCursor).toHaveBeenCalled());
  await syncToCursor.mock.results[0].value;
  await waitFor(() => expect(owner.project.sync.progress.getState().isSyncing).toBe(false));
  expect(pullChanges).not.toHaveBeenCalled();
});
