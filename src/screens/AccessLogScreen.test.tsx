import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { removeMembership } from '@/services/members/memberChanges';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import {
  addMember,
  buildAccess,
  createOwner,
  generateEmail,
  getMembershipId,
} from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { renderMembers } from '@dev/testing/renderMembers';
import { pressButton } from '@dev/testing/screenActions';

it('says who did what to whom, newest first', async () => {
  const owner = await createOwner(createMemoryServer());
  await removeMembership(owner.project, getMembershipId(await addMember(owner)));
  await renderMembers(owner);

  await pressButton('Access log');

  const entries = await screen.findAllByText(/^(Maya Okafor|Jun Li) [a-z]/);
  expect(entries.map(({ children }) => children.join(''))).toEqual([
    'Maya Okafor renewed the project key',
    'Maya Okafor removed Jun Li',
    'Maya Okafor approved Jun Li',
    'Jun Li joined',
    expect.stringMatching(/^Maya Okafor invited .+@example.org$/),
    'Maya Okafor created the project',
  ]);
});

it('loads the entries beyond the first 100', async () => {
  const owner = await createOwner(createMemoryServer());
  for (const email of range(100).map(generateEmail)) {
    await owner.user.api.inviteMember(owner.project.id, { ...buildAccess(), email });
  }
  const app = await renderProject(owner);
  await app.navigate('AccessLog');

  await userEvent.press(await screen.findByLabelText('Show earlier entries'));

  expect(await screen.findByText('Maya Okafor created the project')).toBeOnTheScreen();
});

it('offers a retry when offline', async () => {
  await renderMembers(await createOwner(createMemoryServer()), { isAirplaneMode: true });

  await pressButton('Access log');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
