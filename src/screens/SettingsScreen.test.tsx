import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { queueOffline } from '@dev/testing/accessClients';
import { buildAsset } from '@dev/testing/builders';
import { createOwner, createUser, getRecoveryKey, type TestClient } from '@dev/testing/clients';
import { renderApp, renderProject, renderSignedIn, type RenderedApp } from '@dev/testing/renderApp';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

async function renderSettings(client: TestClient): Promise<RenderedApp> {
  const app = await renderSignedIn(client);
  await pressButton('Settings');
  return app;
}

it.each([
  ['Theme', 'Dark', { theme: 'dark' }],
  ['Units', 'Imperial', { units: 'imperial' }],
])('sets %s to %s while signed out', async (groupLabel, optionLabel, expectedPreferences) => {
  const app = await renderApp(createMemoryServer());
  await pressButton('Settings');

  await selectOption(groupLabel, optionLabel);

  await waitFor(() => expect(app.services.preferences.value).toMatchObject(expectedPreferences));
});

it('changes the display name', async () => {
  await renderSettings(await createUser(createMemoryServer()));
  await pressButton(/^Name/);

  await fillField('Your name', 'Maya Reyes');
  await pressButton('Save name');

  expect(await screen.findByText('Maya Reyes')).toBeOnTheScreen();
});

it('sets a password that signs in', async () => {
  const client = await createUser(createMemoryServer());
  await renderSettings(client);
  await pressButton(/^Password/);

  await fillField('New password', 'orchard-lure-42');
  await pressButton('Save password');

  await screen.findByText('Password saved');
  await expect(
    client.auth.signInWithPassword(client.email, 'orchard-lure-42'),
  ).resolves.toBeDefined();
});

it('rejects a password of 9 characters', async () => {
  await renderSettings(await createUser(createMemoryServer()));
  await pressButton(/^Password/);

  await fillField('New password', '123456789');
  await pressButton('Save password');

  expect(await screen.findByText('Password needs at least 10 characters')).toBeOnTheScreen();
});

it('copies the recovery key', async () => {
  const client = await createUser(createMemoryServer());
  const app = await renderSettings(client);
  await pressButton(/^Recovery key/);

  await pressButton('Copy');

  expect(app.device.getState().systemCalls).toContain(`copyText:${getRecoveryKey(client)}`);
});

it('leaves an Owner’s project open after a key reset on an unlocked device', async () => {
  await renderSettings(await createOwner(createMemoryServer(), { records: [buildAsset()] }));
  await pressButton(/^Recovery key/);
  await pressButton(/^Reset your key/);
  await pressButton('Continue');
  await userEvent.press(await screen.findByRole('checkbox'));

  await pressButton('Reset my key');

  expect(await screen.findByText(/^1 asset/)).toBeOnTheScreen();
});

it('signs out another device', async () => {
  const client = await createUser(createMemoryServer());
  await renderSettings(client);
  await pressButton('Signed-in phones');

  await pressButton(/^Sign out ./);
  await pressButton('Sign out');

  await screen.findByText(/was signed out/);
  await expect(client.user.api.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('mentions unsynced work before signing out', async () => {
  const owner = await createOwner(createMemoryServer());
  await queueOffline(owner, [buildAsset(), buildAsset()]);
  await renderApp(owner.backend, { isAirplaneMode: true }, owner.disk);
  await pressButton('Settings');

  await pressButton(/^Sign out/);

  expect(await screen.findByText(/2 changes have not synced/)).toBeOnTheScreen();
});

it('deletes the account', async () => {
  const server = createMemoryServer();
  await renderSettings(await createUser(server));
  await pressButton('Delete account');

  await pressButton('Delete my account');
  await pressButton('Delete');

  await screen.findByRole('heading', { name: 'Sign in' });
  expect(server.state.accounts).toEqual([]);
});

it('does not let an Owner delete their account', async () => {
  await renderSettings(await createOwner(createMemoryServer()));

  await pressButton('Delete account');

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('closes the open project before it opens one to hand over', async () => {
  const app = await renderProject(await createOwner(createMemoryServer(), { name: 'Soil plots' }));
  await app.navigate('DeleteAccount');

  await pressButton(/Soil plots/);

  await screen.findByRole('button', { name: 'Map' });
  expect(screen.getAllByRole('button', { name: 'Map', includeHiddenElements: true })).toHaveLength(
    1,
  );
});
