import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { AppParamList } from '@/navigation/paramLists';
import { createAppServices, type AppServices } from '@/services/createAppServices';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import { createFakeServiceAdapters } from '@dev/fakes/createFakeServiceAdapters';
import { createFakeDevice, type FakeDevice, type FakeDeviceState } from '@dev/fakes/device';
import { createFakeDocumentAdapters } from '@dev/fakes/documents';
import { createFakeLocation } from '@dev/fakes/location';
import { createFakeMapAdapters } from '@dev/fakes/map';
import { createFakeMediaAdapters } from '@dev/fakes/media';
import type { Backend } from '@dev/fakes/network';
import { createMemoryDisk } from '@dev/fakes/storage';
import { createFakeSystem } from '@dev/fakes/system';
import {
  getRecoveryKey,
  signInClient,
  type TestClient,
  type TestMember,
} from '@dev/testing/clients';
import type { Navigate } from '@dev/testing/navigate';

export interface RenderedApp {
  device: FakeDevice;
  services: AppServices;
  navigate: Navigate;
  setDeviceState: (changes: Partial<FakeDeviceState>) => Promise<void>;
}

/** Renders the whole app on fakes. It is signed out unless `disk` holds a session. */
export async function renderApp(
  backend: Backend,
  deviceState: Partial<FakeDeviceState> = {},
  disk = createMemoryDisk(),
): Promise<RenderedApp> {
  // The real sync runs in the background, so its updates cannot all be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const device = createFakeDevice(deviceState);
  const adapters = {
    ...createFakeServiceAdapters(device, disk, backend),
    ...createFakeSystem(device),
    ...createFakeMapAdapters(device),
    ...createFakeMediaAdapters(device),
    ...createFakeDocumentAdapters(device),
    location: createFakeLocation(device, { isStreaming: false }),
  };
  const services = await createAppServices(adapters, {
    apiUrl: backend.apiUrl,
    mapboxToken: 'fake-token',
  });
  const navigationRef = createNavigationContainerRef<AppParamList>();

  render(<App loadServices={async () => services} navigationRef={navigationRef} />);
  await screen.findAllByRole('heading');

  return {
    device,
    services,
    navigate: (name, params) =>
      act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } })),
    setDeviceState: (changes) => act(async () => device.setState(changes)),
  };
}

/** Renders Projects on a second, fully synced device of `client`'s user. `client` stays usable. */
export async function renderSignedIn(
  client: TestClient,
  deviceState: Partial<FakeDeviceState> = {},
): Promise<RenderedApp> {
  const { user, disk } = await signInClient(client.backend, client.email);
  await user.account.addRecoveryKey(getRecoveryKey(client));
  await user.projects.refreshProjects();
  for (const project of user.projects.listProjects()) await project.sync.syncNow();
  await user.projects.stop();

  return renderApp(client.backend, deviceState, disk);
}

/** Like `renderSignedIn`, then opens the member's project. `project` is the rendered device's copy. */
export async function renderProject(
  member: TestMember,
  deviceState: Partial<FakeDeviceState> = {},
): Promise<RenderedApp & { project: ProjectSession }> {
  const app = await renderSignedIn(member, deviceState);
  const project = app.services.auth.state.getState().user?.projects.getProject(member.project.id);
  if (!project) throw new Error('The rendered app is signed out');

  await act(() => project.replica.loadRecords());
  await app.navigate('Project', { projectId: project.id });
  return { ...app, project };
}
