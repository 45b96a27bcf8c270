import { noop } from 'es-toolkit';

import { createDemoTeam, seedDemo } from '@dev/demo/seedDemo';
import { TEST_LOGINS, TEST_PASSWORD } from '@dev/demo/testLogins';
import {
  addMember,
  addUnapprovedMember,
  buildAccess,
  createOwner,
  createUser,
  generateEmail,
  removeMember,
} from '@dev/testing/clients';
import { readSignInCode } from '@dev/testing/mailbox';

import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONG_NAME =
  'Goulburn Valley and Murray River Queensland fruit fly surveillance, summer 2027.';

/** Leaves requests to `urlPattern` unanswered. After the returned function is called, they fail. */
async function holdRequests({ page }: AppPage, urlPattern: string): Promise<() => void> {
  let failRequests = noop;
  const failure = new Promise<void>((resolve) => {
    failRequests = resolve;
  });
  await page.route(urlPattern, (route) => failure.then(() => route.abort()));
  return failRequests;
}

test('sign in', async ({ launchApp }) => {
  const app = await launchApp();
  await app.getHeading('Sign in').waitFor();
  await captureScreen(app, 'sign-in');

  await app.getButton('Settings').click();
  await captureScreen(app, 'settings-signed-out');

  await app.getButton('Back').click();
  await app.getField('Email').fill(generateEmail());
  await app.getButton('Email me a code').click();
  await app.getField('Code').fill('12');
  await app.getButton('Sign in').click();
  await captureScreen(app, 'sign-in-code-error');
});

test('projects of the demo Owner', async ({ backend, launchApp }) => {
  await seedDemo(backend);
  const app = await launchApp();
  await app.getButton('Use a password instead').click();
  await app.getField('Email').fill(TEST_LOGINS.owner.email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await captureScreen(app, 'sign-in-password');

  await app.getButton('Sign in').click();
  await app.getText('96 assets · you’re here').waitFor();
  await captureScreen(app, 'projects');

  await app.setDeviceState({ isAirplaneMode: true });
  await captureScreen(app, 'projects-offline');
});

test('projects of a new user', async ({ backend, launchApp }) => {
  const client = await createUser(backend, 'Alex Morgan');
  const app = await launchApp();
  await app.signInAs(client);
  await captureScreen(app, 'projects-empty');

  const owner = await createOwner(backend);
  await owner.user.api.inviteMember(owner.project.id, { ...buildAccess(), email: client.email });
  await app.getButton('Join project').waitFor();
  await captureScreen(app, 'projects-invite');

  await app.getButton('Decline').click();
  await captureScreen(app, 'projects-decline-dialog');
});

test('projects before the first load', async ({ backend, launchApp }) => {
  const email = generateEmail();
  const app = await launchApp();
  const failRequests = await holdRequests(app, '**/projects');
  await app.getField('Email').fill(email);
  await app.getButton('Email me a code').click();
  await app.getField('Code').waitFor();
  await app.getField('Code').fill(await readSignInCode(backend, email));
  await app.getHeading('Projects').waitFor();
  await captureScreen(app, 'projects-loading');

  failRequests();
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'projects-error');
});

test('first download of a project with a long name', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend, { name: LONG_NAME });
  const editor = await addUnapprovedMember(owner, {
    sampleScope: 'own',
    expiresAt: '2099-03-31T00:00:00Z',
  });
  const app = await launchProject(editor);
  const failRequests = await holdRequests(app, '**/changes?*');
  await owner.project.approveMember(editor.user.getOwnMemberKey());
  await app.getText('Downloading for offline use.').waitFor();
  await captureScreen(app, 'first-download');

  failRequests();
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'first-download-error');

  await app.setDeviceState({ isAirplaneMode: true });
  await captureScreen(app, 'first-download-offline');

  await app.page.unrouteAll();
  await app.setDeviceState({ isAirplaneMode: false });
  await app.openTab('Project');
  await captureScreen(app, 'project-tab-limited');

  await app.getButton('Back').click();
  await captureScreen(app, 'projects-long-name');
});

test('access ended', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const editor = await addMember(owner);
  const app = await launchProject(editor);
  await removeMember(owner, editor);
  await app.getHeading('You no longer have access').waitFor();
  await captureScreen(app, 'project-access-ended');
});

test('new project', async ({ backend, launchApp }) => {
  const app = await launchApp();
  await app.signInAs(await createUser(backend));
  await app.getButton('New Project').click();
  await app.getButton('Create project').click();
  await captureScreen(app, 'new-project');

  await app.getButton(/^Count/).click();
  await captureScreen(app, 'field-editor');
});

test('project tab and settings', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).owner);
  await app.openTab('Project');
  await captureScreen(app, 'project-tab');

  await app.getButton('Project Settings').click();
  await app.getButton(/^Notes/).click();
  await app.getButton('Archive').click();
  await app.getButton('Reorder').click();
  await captureScreen(app, 'project-settings');

  await app.getButton('Delete project').click();
  await captureScreen(app, 'project-delete');
});

test('project whose samples are still loading', async ({ backend, launchProject }) => {
  const { owner } = await createDemoTeam(backend);
  const app = await launchProject(owner);
  // The real stage is too short to capture.
  await app.page.evaluate(async (projectId) => {
    const { user } = (await window.quadratDev.services).auth.state.getState();
    user?.projects.getProject(projectId).replica.loadStage.setState('map');
  }, owner.project.id);
  await app.getButton('Show heatmap').click();
  await app.getText('Loading samples…').waitFor();
  await captureScreen(app, 'map-loading-samples');

  await app.openTab('Tables');
  await captureScreen(app, 'project-opening');
});
