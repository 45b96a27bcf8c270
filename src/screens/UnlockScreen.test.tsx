import { screen, userEvent } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { resetKey } from '@dev/testing/accessClients';
import { createOwner, createUser, getRecoveryKey, signInClient } from '@dev/testing/clients';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/screenActions';

async function renderLockedDevice() {
  const owner = await createOwner(createMemoryServer(), { name: 'Soil plots' });
  const { disk } = await signInClient(owner.backend, owner.email);
  return { owner, app: await renderApp(owner.backend, {}, disk) };
}

it('unlocks with a scanned recovery key', async () => {
  const { owner, app } = await renderLockedDevice();
  await pressButton('Scan the QR code');

  await app.setDeviceState({ visibleTag: { text: getRecoveryKey(owner), isInsideFrame: true } });

  expect(await screen.findByText('Soil plots')).toBeOnTheScreen();
});

it('explains an incomplete recovery key', async () => {
  await renderLockedDevice();

  await fillField('Recovery key', 'ABCD-1234');
  await pressButton('Unlock');

  expect(await screen.findByText(/not a whole recovery key/)).toBeOnTheScreen();
});

it('opens Projects, awaiting approval, after a reset', async () => {
  await renderLockedDevice();
  await pressButton('I have lost my recovery key');
  await pressButton('Continue');
  await userEvent.press(await screen.findByRole('checkbox'));

  await pressButton('Reset my key');

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

it('returns to Sign In if the key was reset on another device', async () => {
  const client = await createUser(createMemoryServer());
  const { disk } = await signInClient(client.backend, client.email);
  await resetKey(client);

  await renderApp(client.backend, {}, disk);

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('signs out', async () => {
  await renderLockedDevice();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
