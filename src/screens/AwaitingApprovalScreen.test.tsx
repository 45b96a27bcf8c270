import { act, screen } from '@testing-library/react-native';

import { getKeyFingerprint } from '@/services/crypto/accountKey';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { fetchMember, resetKeyOnNewDevice } from '@dev/testing/accessClients';
import { addMember, addUnapprovedMember, createOwner, getRecoveryKey } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

it('shows the safety number of the key on this device', async () => {
  const member = await addUnapprovedMember(await createOwner(createMemoryServer()));

  await renderProject(member);

  const fingerprint = getKeyFingerprint(member.user.getOwnMemberKey().publicKey);
  expect(await screen.findByText(fingerprint)).toBeOnTheScreen();
});

it('opens the project when the member is approved', async () => {
  const owner = await createOwner(createMemoryServer());
  const member = await addUnapprovedMember(owner);
  await renderProject(member);

  await act(() => owner.project.approveMember(member.user.getOwnMemberKey()));

  expect(await screen.findByRole('button', { name: 'Map' })).toBeOnTheScreen();
});

describe('an Owner who reset their key', () => {
  it('can promote a teammate without a keyring', async () => {
    const firstOwner = await createOwner(createMemoryServer());
    const editor = await addMember(firstOwner);
    await renderProject(await resetKeyOnNewDevice(firstOwner));
    await screen.findByText(/make a teammate an Admin/);
    await pressButton('Members');
    await pressButton(/Jun Li/);

    await selectOption('Role', /Admin/);
    await pressButton('Save changes');

    await screen.findByText('Team · 2');
    expect(await fetchMember(editor, editor.email)).toMatchObject({ role: 'admin' });
  });

  it('can open the project with an earlier recovery key', async () => {
    const firstOwner = await createOwner(createMemoryServer());
    await renderProject(await resetKeyOnNewDevice(firstOwner));
    await pressButton(/Use an earlier recovery key/);

    await fillField('Recovery key', getRecoveryKey(firstOwner));
    await pressButton('Add key');

    expect(await screen.findByRole('button', { name: 'Map' })).toBeOnTheScreen();
  });

  it('can delete the project without knowing its name', async () => {
    await renderProject(await resetKeyOnNewDevice(await createOwner(createMemoryServer())));
    await pressButton('Delete project');

    await fillField('Type delete', 'Delete');
    await pressButton('Delete for everyone');

    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });
});
