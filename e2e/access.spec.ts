import { resetKeyOnNewDevice } from '@dev/testing/accessClients';
import { buildAsset } from '@dev/testing/builders';
import {
  addMember,
  changeAccess,
  createOwner,
  createUser,
  getRecoveryKey,
} from '@dev/testing/clients';

import { expect, LIVE_TIMEOUT, test } from './support/fixtures';
import { signInLocked } from './support/signInLocked';

test('an invitee opens the project after joining and being approved', async ({
  backend,
  launchApp,
  launchProject,
}) => {
  const ownerApp = await launchProject(await createOwner(backend, { name: 'Soil plots' }));
  const invitee = await createUser(backend, 'Jun Li');
  const inviteeApp = await launchApp();
  await inviteeApp.signInAs(invitee);

  await ownerApp.navigate('Members');
  await ownerApp.getButton('Invite member').click();
  await ownerApp.getField('Email').fill(invitee.email);
  await ownerApp.getButton('Send invite').click();
  await inviteeApp.getButton('Join project').click();
  await inviteeApp.getHeading('Waiting for approval').waitFor();
  await ownerApp.getButton('Approve Jun').click();

  await expect(inviteeApp.page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect(inviteeApp.getHeading('Soil plots')).toBeVisible();
});

test('a role change reaches an open form within 5 s', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const admin = await addMember(owner, { role: 'admin' });
  const app = await launchProject(admin);
  await app.navigate('InviteMember');
  await app.getField('Email').fill('sam@example.org');

  await changeAccess(owner, admin, { role: 'viewer' });

  await expect(app.getHeading('Your role has changed')).toBeVisible(LIVE_TIMEOUT);
});

test('an asset that is no longer assigned leaves an open table within 5 s', async ({
  backend,
  launchProject,
}) => {
  const assignedAsset = buildAsset({ name: 'North trap' });
  const owner = await createOwner(backend, {
    records: [assignedAsset, buildAsset({ name: 'South trap' })],
  });
  const editor = await addMember(owner);
  const app = await launchProject(editor);
  await app.openTab('Tables');
  await app.page.getByRole('radio', { name: /^Assets/ }).click();
  await app.getText('South trap').waitFor();

  await changeAccess(owner, editor, { assetScope: 'assigned', assetIds: [assignedAsset.id] });

  await expect(app.getText('South trap')).toHaveCount(0, LIVE_TIMEOUT);
  await expect(app.getText('North trap')).toBeVisible();
});

test('a second device unlocks with the recovery key', async ({ backend, launchApp }) => {
  const owner = await createOwner(backend, { name: 'Soil plots' });
  const app = await launchApp();
  await signInLocked(app, owner);

  await app.getField('Recovery key').fill(getRecoveryKey(owner));
  await app.getButton('Unlock').click();

  await expect(app.getText('Soil plots')).toBeVisible();
});

test('an Owner who reset their key reopens the project with the earlier recovery key', async ({
  backend,
  launchProject,
}) => {
  const firstOwner = await createOwner(backend, { name: 'Soil plots' });
  const app = await launchProject(await resetKeyOnNewDevice(firstOwner));
  await app.getButton(/Use an earlier recovery key/).click();

  await app.getField('Recovery key').fill(getRecoveryKey(firstOwner));
  await app.getButton('Add key').click();

  await expect(app.getHeading('Soil plots')).toBeVisible();
});
