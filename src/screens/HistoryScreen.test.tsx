import { act, screen } from '@testing-library/react-native';

import type { Role } from '@/types/api';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const TRAP = buildAsset({ name: 'Packhouse' });

/** Renders a project in which the Owner, Maya Okafor, created `TRAP` and then renamed it. */
async function renderRenamedTrap(role: Role = 'editor') {
  const server = createMemoryServer();
  const owner = await createOwner(server, { records: [TRAP] });
  await saveAndSync(owner, [{ ...TRAP, name: 'Weir north' }]);
  const app = await renderProject(await addMember(owner, { role }));
  return { ...app, server, openHistory: () => app.navigate('History', { recordId: TRAP.id }) };
}

it('shows who changed what', async () => {
  const { openHistory } = await renderRenamedTrap();

  await openHistory();

  expect(await screen.findByText('Edited by Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name: Weir north, was Packhouse')).toBeOnTheScreen();
});

it('saves a restored version as a new edit', async () => {
  const { openHistory } = await renderRenamedTrap();
  await openHistory();

  await pressButton(/^Restore the version/);
  await pressButton('Restore');

  expect(await screen.findByText('Edited by Jun Li')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name: Packhouse, was Weir north')).toBeOnTheScreen();
});

it('offers a Viewer no Restore', async () => {
  const { openHistory } = await renderRenamedTrap('viewer');

  await openHistory();

  await screen.findByText('Created by Maya Okafor');
  expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
});

it('shows an unsynced edit while offline', async () => {
  const { project, setDeviceState, openHistory } = await renderRenamedTrap();
  await setDeviceState({ isAirplaneMode: true });
  await act(() => project.saveRecords([{ ...TRAP, name: 'River bend' }]));

  await openHistory();

  expect(await screen.findByLabelText('Name: River bend, was Weir north')).toBeOnTheScreen();
});

it('loads the earlier versions on Retry after a failure', async () => {
  const { server, openHistory } = await renderRenamedTrap();
  server.failures.set(
    'GET /projects/{projectId}/records/{recordId}/revisions',
    'database_unavailable',
  );
  await openHistory();
  await screen.findByText('Could not load earlier versions.');
  server.failures.clear();

  await pressButton('Retry');

  expect(await screen.findByText('Created by Maya Okafor')).toBeOnTheScreen();
});
