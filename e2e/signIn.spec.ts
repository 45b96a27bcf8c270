import { seedDemo } from '@dev/demo/seedDemo';
import { TEST_LOGINS, TEST_PASSWORD } from '@dev/demo/testLogins';
import { generateEmail, signInClient } from '@dev/testing/clients';
import { readSignInCode } from '@dev/testing/mailbox';

import { expect, test } from './support/fixtures';

test('acceptance 1: a new account starts with no projects', async ({ backend, launchApp }) => {
  const email = generateEmail();
  const app = await launchApp();

  await app.getField('Email').fill(email);
  await app.getButton('Email me a code').click();
  await app.getField('Code').waitFor();
  await app.getField('Code').fill(await readSignInCode(backend, email));

  await expect(app.getHeading('Create your first project')).toBeVisible();
  const { user } = await signInClient(backend, email);
  expect((await user.api.listProjects()).projects).toEqual([]);
});

test('a test login reaches the demo map without unlocking', async ({ backend, launchApp }) => {
  await seedDemo(backend);
  const app = await launchApp();

  await app.getButton('Use a password instead').click();
  await app.getField('Email').fill(TEST_LOGINS.editor.email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.getButton('Sign in').click();
  await app.getButton(/Alder Valley fruit fly/).click();

  await expect(app.getText('Editor · 96 assets')).toBeVisible();
});
