import { addMonths } from 'date-fns';
import { range } from 'es-toolkit';

import { createDemoTeam } from '@dev/demo/seedDemo';
import { resetKeyOnNewDevice } from '@dev/testing/accessClients';
import {
  addMember,
  addUnapprovedMember,
  buildAccess,
  changeAccess,
  createOwner,
  createUser,
} from '@dev/testing/clients';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz y Fernández Oyelaran';

test('members and access of the demo team', async ({ backend, launchProject }) => {
  const { owner, editor } = await createDemoTeam(backend);
  const assetIds = owner.project.records
    .getAssets()
    .slice(0, 24)
    .map(({ id }) => id);
  await changeAccess(owner, editor, {
    assetScope: 'assigned',
    assetIds,
    expiresAt: addMonths(Date.now(), 3).toISOString(),
  });
  const app = await launchProject(owner);
  await app.navigate('Members');
  await app.getHeading('Team · 4').waitFor();
  await captureScreen(app, 'members');

  await app.getButton('Access log').click();
  await app.getText(/changed access/).waitFor();
  await captureScreen(app, 'access-log');

  await app.getButton('Back').click();
  await app.getButton(/Jun Li/).click();
  await app.page
    .getByRole('radiogroup', { name: 'Sees samples' })
    .getByRole('radio', { name: 'Their own' })
    .click();
  await captureScreen(app, 'member-access');

  await app.getButton(/Access ends/).click();
  await captureScreen(app, 'member-end-date');
});

test('invite and approval', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  await addUnapprovedMember(owner);
  await resetKeyOnNewDevice(await addMember(owner, {}, await createUser(backend, LONG_NAME)));
  const app = await launchProject(owner);
  await app.navigate('Members');
  await app.getText('Their key has changed.').waitFor();
  await captureScreen(app, 'members-approval');

  await app.getButton('Invite member').click();
  await app.getButton('Send invite').click();
  await app.page.getByRole('radio', { name: 'Assigned' }).click();
  await captureScreen(app, 'invite-member');
});

test('a long member list', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  await addMember(owner, {}, await createUser(backend, LONG_NAME));
  for (const index of range(1, 11)) {
    const email = `student-${index}@example.org`;
    await owner.user.api.inviteMember(owner.project.id, { ...buildAccess(), email });
  }
  const app = await launchProject(owner);
  await app.navigate('Members');
  await app.getHeading('Pending invites · 10').waitFor();
  await captureScreen(app, 'members-long-list');

  await app.getField('Search by name or email').fill('zebra');
  await captureScreen(app, 'members-no-matches');

  await app.setDeviceState({ isAirplaneMode: true });
  await app.navigate('AccessLog');
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'access-log-error');
});

test('members for a limited Editor', async ({ backend, launchProject }) => {
  const app = await launchProject(
    await addMember(await createOwner(backend), { sampleScope: 'own' }),
  );
  await app.setDeviceState({ isAirplaneMode: true });
  await app.navigate('Members');
  await app.getHeading('Team · 2').waitFor();
  await captureScreen(app, 'members-read-only-offline');

  await app.getButton('What each role can do').click();
  await captureScreen(app, 'roles');
});

test('waiting for approval', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const app = await launchProject(await addUnapprovedMember(owner));
  await app.getHeading('Who can approve you').waitFor();
  await captureScreen(app, 'awaiting-approval');

  await addMember(owner);
  const ownerApp = await launchProject(await resetKeyOnNewDevice(owner));
  await ownerApp.getText(/make a teammate an Admin/).waitFor();
  await captureScreen(ownerApp, 'awaiting-approval-owner');
});
