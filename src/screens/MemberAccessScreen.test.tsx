import { act, screen, userEvent } from '@testing-library/react-native';

import { leaveProject } from '@/services/members/memberChanges';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { fetchMember } from '@dev/testing/accessClients';
import { buildAsset, buildSample } from '@dev/testing/builders';
import { addMember, changeAccess, createOwner, type TestMember } from '@dev/testing/clients';
import { renderMembers } from '@dev/testing/renderMembers';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

const ASSET = buildAsset({ name: 'North trap' });
const RECORDS = [ASSET, buildAsset(), buildSample({ assetId: ASSET.id })];

async function renderEditorAccess(): Promise<Record<'owner' | 'editor', TestMember>> {
  const owner = await createOwner(createMemoryServer(), { records: RECORDS });
  const editor = await addMember(owner);
  await renderMembers(owner);
  await pressButton(/Jun Li/);
  return { owner, editor };
}

async function assignNorthTrap(): Promise<void> {
  await selectOption('Sees assets', 'Assigned');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'North trap' }));
  await pressButton(/^Done/);
}

async function saveChanges(): Promise<void> {
  await pressButton('Save changes');
  await screen.findByText('Team · 2');
}

it('says what the member will see before saving', async () => {
  await renderEditorAccess();

  await assignNorthTrap();

  expect(await screen.findByText('Jun will see 1 asset and 1 sample.')).toBeOnTheScreen();
});

it('saves the assigned assets', async () => {
  const { owner, editor } = await renderEditorAccess();
  await assignNorthTrap();

  await saveChanges();

  expect(await fetchMember(owner, editor.email)).toMatchObject({
    assetScope: 'assigned',
    assetIds: [ASSET.id],
  });
});

it('ends access at the end of the chosen day in the device’s time zone', async () => {
  const { owner, editor } = await renderEditorAccess();
  await pressButton(/Access ends/);
  await userEvent.press(await screen.findByRole('radio', { name: /On a date/ }));
  await fillField('Last day', '2099-03-31');
  await pressButton('Done');

  await saveChanges();

  expect(await fetchMember(owner, editor.email)).toMatchObject({
    expiresAt: '2099-03-31T12:59:59.999Z',
  });
});

it('asks before discarding an unsaved change', async () => {
  await renderEditorAccess();
  await selectOption('Can change', 'Their own');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes the member', async () => {
  await renderEditorAccess();
  await pressButton('More actions');

  await pressButton('Remove from project');
  await pressButton('Remove');

  expect(await screen.findByText('Team · 1')).toBeOnTheScreen();
});

it('transfers ownership', async () => {
  const { owner, editor } = await renderEditorAccess();
  await pressButton('More actions');

  await pressButton(/Transfer ownership/);
  await pressButton('Transfer');

  await screen.findByText('Team · 2');
  expect(await fetchMember(owner, editor.email)).toMatchObject({ role: 'owner' });
});

it('says so when the member leaves while the form is open', async () => {
  const { editor } = await renderEditorAccess();

  await act(() => leaveProject(editor.project));

  expect(await screen.findByText('No longer in this project')).toBeOnTheScreen();
});

it('closes the form of an Admin who is demoted', async () => {
  const owner = await createOwner(createMemoryServer());
  const admin = await addMember(owner, { role: 'admin' });
  await addMember(owner);
  await renderMembers(admin);
  await pressButton(/Jun Li/);

  await act(() => changeAccess(owner, admin, { role: 'viewer' }));

  expect(await screen.findByText('Your role has changed')).toBeOnTheScreen();
});
