import { act, screen, waitFor } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import {
  addMember,
  createOwner,
  saveAndSync,
  syncMember,
  type TestMember,
} from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

const count = buildField({ label: 'Count' });
const notes = buildField({ label: 'Notes', type: 'text', sortIndex: 1 });
const asset = buildAsset();

const createFixtureOwner = () =>
  createOwner(createMemoryServer(), { name: 'Traps', fields: [count, notes], records: [asset] });

async function openSettings(member: TestMember) {
  const app = await renderProject(member);
  await app.navigate('ProjectSettings');
  return app;
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByText('Project settings saved');
}

it('reorders fields', async () => {
  const { project } = await openSettings(await createFixtureOwner());

  await pressButton('Reorder');
  await pressButton('Move Notes up');
  await saveChanges();

  expect(project.records.getFields().map(({ label }) => label)).toEqual(['Notes', 'Count']);
});

it('keeps the key of a renamed field', async () => {
  const { project } = await openSettings(await createFixtureOwner());

  await pressButton(/^Count/);
  await fillField('Field name', 'Males');
  await pressButton('Done');
  await saveChanges();

  expect(project.records.findRecord('sample_field', count.id).label).toBe('Males');
});

it('keeps a value collected offline for a field that is then archived', async () => {
  const owner = await createFixtureOwner();
  const editor = await addMember(owner);
  editor.device.setState({ isAirplaneMode: true });
  await editor.project.saveRecords([buildSample({ assetId: asset.id, values: { [count.id]: 7 } })]);
  await openSettings(owner);

  await pressButton(/^Count/);
  await pressButton('Archive');
  await saveChanges();
  editor.device.setState({ isAirplaneMode: false });
  await act(() => syncMember(editor));

  expect(editor.project.records.getActiveFields()).toHaveLength(1);
  expect(editor.project.records.getSamples()).toMatchObject([{ values: { [count.id]: 7 } }]);
});

it('does not revert a rename that a teammate made while the form was open', async () => {
  const owner = await createFixtureOwner();
  const { project } = await openSettings(await addMember(owner, { role: 'admin' }));
  await act(() =>
    saveAndSync(owner, [{ ...owner.project.records.findSettings(), name: 'Renamed' }]),
  );
  await waitFor(() => expect(project.records.findSettings().name).toBe('Renamed'));

  await selectOption('Default marker colour', 'Blue');
  await saveChanges();

  expect(project.records.findSettings()).toMatchObject({
    name: 'Renamed',
    defaultMarkerColor: '#1F5FD6',
  });
});

it('shows a new name in the header while offline', async () => {
  const app = await openSettings(await createFixtureOwner());
  await app.setDeviceState({ isAirplaneMode: true });

  await fillField('Project name', 'Lure traps');
  await saveChanges();

  expect(await screen.findByRole('heading', { name: 'Lure traps' })).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await openSettings(await createFixtureOwner());
  await selectOption('Default marker colour', 'Blue');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('hides Delete from an Admin', async () => {
  await openSettings(await addMember(await createFixtureOwner(), { role: 'admin' }));

  expect(screen.getByLabelText('Project name')).toBeOnTheScreen();
  expect(screen.queryByText('Delete project')).toBeNull();
});

it('disables deletion until the name matches', async () => {
  await openSettings(await createFixtureOwner());

  await pressButton('Delete project');
  await fillField('Type the project name', 'Trap');

  expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();
});

it('deletes the project once its name is typed', async () => {
  await openSettings(await createFixtureOwner());

  await pressButton('Delete project');
  await fillField('Type the project name', 'Traps');
  await pressButton('Delete for everyone');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});
