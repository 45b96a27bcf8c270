import { screen, userEvent } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { createUser } from '@dev/testing/clients';
import { renderSignedIn } from '@dev/testing/renderApp';

async function openNewProject(deviceState) {
  const app = await renderSignedIn(await createUser(createMemoryServer()), deviceState);
  await app.navigate('NewProject');
  return app;
}

async function submitName(name) {
  await userEvent.paste(screen.getByLabelText('Project name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Create project' }));
}

it('creates a project with the fields of the chosen starting point', async () => {
  const { services } = await openNewProject();

  await userEvent.press(screen.getByRole('radio', { name: 'Soil' }));
  await submitName('Cores');

  await screen.findByRole('tab', { name: 'Map' });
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
