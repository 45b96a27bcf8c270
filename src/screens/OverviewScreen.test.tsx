import { screen, userEvent } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { addMember, createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';

async function renderProjectTab(access: Parameters<typeof addMember>[1]): Promise<void> {
  await renderProject(await addMember(await createOwner(createMemoryServer()), access));
  await userEvent.press(await screen.findByRole('button', { name: 'Project' }));
  await screen.findByRole('button', { name: 'Export' });
}

it('hides the sections that change data from a Viewer', async () => {
  await renderProjectTab({ role: 'viewer' });

  expect(screen.queryByText(/^(Import|Project Settings|Recently deleted)$/)).toBeNull();
});

it('tells a restricted member what they see', async () => {
  await renderProjectTab({ sampleScope: 'own' });

  expect(screen.getByText(/You see only your own samples/)).toBeOnTheScreen();
});

it('tells a member their end date', async () => {
  await renderProjectTab({ expiresAt: '2099-03-31T12:59:59.999Z' });

  expect(screen.getByText('You have access until 31 Mar 2099.')).toBeOnTheScreen();
});
