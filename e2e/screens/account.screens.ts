import { createOwner, createUser, signInClient } from '@dev/testing/clients';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { signInLocked } from '../support/signInLocked';

test('settings', async ({ backend, launchApp }) => {
  const app = await launchApp();
  await app.signInAs(await createOwner(backend));
  await app.getButton('Settings').click();
  await captureScreen(app, 'settings');

  await app.getButton(/Password/).click();
  await captureScreen(app, 'settings-password');

  await app.getButton('Close').click();
  await app.navigate('RecoveryKey');
  await captureScreen(app, 'recovery-key');

  await app.navigate('Devices');
  await app.getText(/^This phone$/).waitFor();
  await captureScreen(app, 'devices');

  await app.navigate('DeleteAccount');
  await captureScreen(app, 'delete-account');
});

test('account set-up', async ({ backend, launchApp }) => {
  const app = await launchApp();
  await app.signInAs(await signInClient(backend));
  await app.getButton('New Project').click();
  await app.getField('Your name').fill('Alex Morgan');
  await captureScreen(app, 'account-setup-name');

  await app.getButton('Continue').click();
  await app.page.getByRole('checkbox').click();
  await captureScreen(app, 'account-setup-recovery-key');
});

test('unlock', async ({ backend, launchApp }) => {
  const app = await launchApp();
  await signInLocked(app, await createUser(backend));
  await captureScreen(app, 'unlock');

  await app.getButton('I have lost my recovery key').click();
  await captureScreen(app, 'reset-key');
});
