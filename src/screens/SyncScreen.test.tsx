import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { MAX_UPLOAD_RETRY_COUNT } from '@/services/photos/PhotoUploader';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { RecordInput } from '@/types/records';
import { createMemoryServer, type MemoryServer } from '@dev/memoryServer/createMemoryServer';
import { getStoredProject } from '@dev/testing/accessClients';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import {
  addMember,
  changeAccess,
  createOwner,
  removeMember,
  saveAndSync,
  type TestMember,
} from '@dev/testing/clients';
import { saveAndUploadPhoto, savePhoto } from '@dev/testing/photos';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const field = buildField({ label: 'Fly count', unit: 'flies' });
const asset = buildAsset({ name: 'Packhouse east', code: 'T-014' });
const sample = buildSample({ assetId: asset.id, values: { [field.id]: 7 } });

let server: MemoryServer;
let owner: TestMember;
let editor: TestMember;

beforeEach(async () => {
  server = createMemoryServer();
  owner = await createOwner(server, { records: [field, asset] });
  editor = await addMember(owner);
});

/** Renders the Editor's Sync screen offline, with `records` queued. */
async function renderQueue(records: RecordInput[]) {
  const app = await renderProject(editor, { isAirplaneMode: true });
  await app.navigate('Sync');
  await act(() => app.project.saveRecords(records));
  return { ...app, reconnectDevice: () => app.setDeviceState({ isAirplaneMode: false }) };
}

/** Uses fake timers to skip the backoff between the retries. */
async function saveFailedPhoto(project: ProjectSession) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  server.failures.set('POST /photos', 'media_unavailable');
  await saveAndUploadPhoto(project, asset.id);
  for (let retryIndex = 0; retryIndex < MAX_UPLOAD_RETRY_COUNT; retryIndex++) {
    jest.runOnlyPendingTimers();
    await project.photoUploader.uploadPending();
  }
  server.failures.clear();
  jest.useRealTimers();
}

describe('waiting work', () => {
  it('says that the device is offline', async () => {
    await renderQueue([sample]);

    expect(screen.getByText(/will upload when you reconnect/)).toBeOnTheScreen();
  });

  it('lists a sample with its asset and values', async () => {
    await renderQueue([sample]);

    expect(screen.getByRole('button', { name: /Sample · Packhouse east/ })).toHaveTextContent(
      /7 flies/,
    );
  });

  it('lists a photo with its new asset', async () => {
    const newAsset = buildAsset({ name: 'Cherry Lane 4' });
    const { project } = await renderQueue([newAsset]);

    await act(() => savePhoto(project, newAsset.id));

    expect(screen.getByRole('button', { name: /New asset · Cherry Lane 4/ })).toHaveTextContent(
      /With 1 photo/,
    );
  });

  it('renders only the first rows of 5,000 writes', async () => {
    await renderQueue(range(5_000).map(() => buildSample({ assetId: asset.id })));

    expect(screen.getByText('Waiting to upload · 5,000')).toBeOnTheScreen();
    expect(screen.getAllByText('Sample · Packhouse east').length).toBeLessThan(50);
  });

  it('uploads on "Sync now" after a server error', async () => {
    const { reconnectDevice } = await renderQueue([sample]);
    server.failures.set('POST /projects/{projectId}/writes', 'database_unavailable');
    await reconnectDevice();
    await screen.findByText(/The server is not available/);
    server.failures.clear();

    await pressButton('Sync now');

    expect(await screen.findByText('Sync finished')).toBeOnTheScreen();
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('a write rejected after a demotion', () => {
  beforeEach(async () => {
    const { reconnectDevice } = await renderQueue([sample]);
    await changeAccess(owner, editor, { role: 'viewer' });
    await reconnectDevice();
    await pressButton(/Refused/);
  });

  it('shows its content', () => {
    expect(screen.getByLabelText('Fly count: 7 flies')).toBeOnTheScreen();
  });

  it('offers no retry', () => {
    expect(screen.queryByRole('button', { name: /Retry/ })).toBeNull();
  });

  it('uploads on a retry once access returns', async () => {
    await act(() => changeAccess(owner, editor, { role: 'editor' }));

    await pressButton('Retry');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('is removed by a confirmed discard', async () => {
    await pressButton('Discard');

    await pressButton('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('remains after a cancelled discard', async () => {
    await pressButton('Discard');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Fly count: 7 flies')).toBeOnTheScreen();
  });
});

it('reports a retry that is rejected again', async () => {
  const { reconnectDevice } = await renderQueue([{ ...asset, notes: 'Moved' }]);
  await changeAccess(owner, editor, { editScope: 'own' });
  await reconnectDevice();

  await pressButton('Retry all');

  expect(await screen.findByText(/^Refused again/)).toBeOnTheScreen();
});

describe('after access is lost', () => {
  async function renderLostProject() {
    const app = await renderQueue([sample, buildSample({ assetId: asset.id })]);
    await removeMember(owner, editor);
    await app.reconnectDevice();
    await screen.findByText('Needs your attention · 2');
    return app;
  }

  it('shares the unsent work as CSV', async () => {
    const { device } = await renderLostProject();

    await pressButton('Share unsynced data as CSV');

    await waitFor(() =>
      expect(device.getState().sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]),
    );
  });

  it('closes the project when all the work is discarded', async () => {
    await renderLostProject();

    await pressButton('Discard all refused work');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Project closed' })).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('shows the content of a superseded edit', async () => {
    const { reconnectDevice } = await renderQueue([{ ...asset, notes: 'Older edit' }]);
    await saveAndSync(owner, [{ ...asset, notes: 'Newer edit' }]);
    await reconnectDevice();

    await pressButton(/A newer change replaced yours/);

    expect(screen.getByLabelText('Notes: Older edit')).toBeOnTheScreen();
  });

  it('removes the notice of a deleted asset once it is read', async () => {
    const { reconnectDevice } = await renderQueue([sample]);
    await saveAndSync(owner, [{ ...asset, deleted: true }]);
    await reconnectDevice();
    await pressButton(/its asset has been deleted/);

    await pressButton('Got it');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

it('opens the asset form with the error of a duplicate code', async () => {
  await renderQueue([buildAsset({ name: 'River bend', code: 'T-014' })]);

  await pressButton('Fix River bend');

  expect(await screen.findByText('Code already used by Packhouse east')).toBeOnTheScreen();
});

it('uploads a failed photo on Retry', async () => {
  const { project } = await renderProject(editor);
  await act(() => saveFailedPhoto(project));
  await pressButton('Unsynced: 1');

  await pressButton('Retry Photo · Packhouse east');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('lets a demoted Editor discard an image whose record was uploaded', async () => {
  const { project, navigate } = await renderProject(editor);
  await act(() => saveFailedPhoto(project));
  await act(() => changeAccess(owner, editor, { role: 'viewer' }));
  await navigate('Sync');
  await pressButton(/Refused/);

  await pressButton('Discard');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('lists a corrupt record with its author', async () => {
  const storedAsset = getStoredProject(server, owner).records.get(asset.id);
  if (storedAsset) storedAsset.envelope.ciphertext = 'A'.repeat(64);

  await renderQueue([]);

  expect(screen.getByText(/^Maya Okafor saved it .* damaged/)).toBeOnTheScreen();
});
