import { screen } from '@testing-library/react-native';

import type { FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { createUser } from '@dev/testing/clients';
import { renderSignedIn } from '@dev/testing/renderApp';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

async function openNewProject(deviceState?: Partial<FakeDeviceState>) {
  const app = await renderSignedIn(await createUser(createMemoryServer()), deviceState);
  await app.navigate('NewProject');
  return app;
}

async function submitName(name: string): Promise<void> {
  await fillField('Project name', name);
  await pressButton('Create project');
}

it('creates a project with the fields of the chosen starting point', async () => {
  const { services } = await openNewProject();

  await selectOption('Start from', 'Soil');
  await submitName('Cores');

  await screen.findByRole('button', { name: 'Map' });
  const [project] = services.auth.state.getState().user.projects.listProjects();
  expect(project.records.getFields().map(({ label }) => label)).toContain('Core depth');
});

it.each([
  [' ', 'Project name is required'],
  ['x'.repeat(81), 'Project name can have up to 80 characters'],
])('rejects the name %j', async (name, expectedMessage) => {
  await openNewProject();

  await submitName(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the input when the server is unreachable', async () => {
  await openNewProject({ isAirplaneMode: true });

  await submitName('Cores');

  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Cores');
});

it('can finish reordering after the fields are replaced by none', async () => {
  await openNewProject();
  await pressButton('Reorder');

  await selectOption('Start from', 'Blank');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});
