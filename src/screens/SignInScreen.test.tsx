import { screen } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { createUser } from '@dev/testing/clients';
import { readSignInCode } from '@dev/testing/mailbox';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/screenActions';

async function requestCode(email: string): Promise<void> {
  await fillField('Email', email);
  await pressButton('Email me a code');
}

it('signs in with the emailed code, whatever the case and spacing of the email', async () => {
  const server = createMemoryServer();
  await renderApp(server);

  await requestCode(' Maya@Example.org ');
  await fillField('Code', await readSignInCode(server, 'maya@example.org'));

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

it('signs in with a password', async () => {
  const { backend, auth, user, email, disk } = await createUser(createMemoryServer());
  await user.account.setPassword('correct horse');
  await auth.signOut(user);
  await renderApp(backend, {}, disk);

  await pressButton('Use a password instead');
  await fillField('Email', email);
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

it('names the field when the email is malformed', async () => {
  await renderApp(createMemoryServer());

  await requestCode('maya@');

  expect(await screen.findByText('Email should look like name@example.org')).toBeOnTheScreen();
});

it('explains an expired code', async () => {
  const server = createMemoryServer();
  await renderApp(server);
  await requestCode('maya@example.org');
  server.state.signInCodes.clear();

  await fillField('Code', '123456');

  expect(await screen.findByText(/code is wrong or has expired/)).toBeOnTheScreen();
});

it('says so when email cannot be sent', async () => {
  const server = createMemoryServer();
  server.failures.set('POST /auth/code', 'mail_unavailable');
  await renderApp(server);

  await requestCode('maya@example.org');

  expect(await screen.findByText(/cannot send email right now/)).toBeOnTheScreen();
});

it('clears a password error when the user switches to a code', async () => {
  await renderApp(createMemoryServer());
  await pressButton('Use a password instead');
  await fillField('Email', 'maya@example.org');
  await fillField('Password', 'wrong password');
  await pressButton('Sign in');
  await screen.findByText(/do not match/);

  await pressButton('Email me a code instead');

  expect(screen.queryByText(/do not match/)).toBeNull();
});

it('fills in the email of a user whose session was revoked', async () => {
  const { backend, user, email, disk } = await createUser(createMemoryServer());
  await user.api.signOut();

  await renderApp(backend, {}, disk);

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
});
