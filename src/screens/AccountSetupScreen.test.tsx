import { screen, userEvent } from '@testing-library/react-native';

import { sendInvite } from '@/services/members/memberChanges';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { fetchMember } from '@dev/testing/accessClients';
import { buildAccess, createOwner, signInClient, type TestClient } from '@dev/testing/clients';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/screenActions';

async function renderRecoveryKeyStep(
  { backend, disk }: TestClient,
  startLabel: string,
): Promise<void> {
  await renderApp(backend, {}, disk);
  await pressButton(startLabel);
  await fillField('Your name', 'Sam Hill');
  await pressButton('Continue');
  await screen.findByText('Save your recovery key');
}

it('does not continue until the recovery key is saved', async () => {
  await renderRecoveryKeyStep(await signInClient(createMemoryServer()), 'New Project');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('continues to New Project', async () => {
  await renderRecoveryKeyStep(await signInClient(createMemoryServer()), 'New Project');
  await userEvent.press(screen.getByRole('checkbox'));

  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: /New project/i })).toBeOnTheScreen();
});

it('accepts the invite under the new name', async () => {
  const owner = await createOwner(createMemoryServer());
  const invitee = await signInClient(owner.backend);
  await sendInvite(owner.project, invitee.email, buildAccess());
  await renderRecoveryKeyStep(invitee, 'Join project');
  await userEvent.press(screen.getByRole('checkbox'));

  await pressButton('Join project');

  await screen.findByText('Who can approve you');
  expect(await fetchMember(owner, invitee.email)).toMatchObject({
    status: 'active',
    displayName: 'Sam Hill',
  });
});
