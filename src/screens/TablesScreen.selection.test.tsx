import { screen, userEvent } from '@testing-library/react-native';

import type { ProjectSession } from '@/services/projects/ProjectSession';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync, type TestMember } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';

const RED = '#D7362B';
const BLUE = '#1F5FD6';

function createOwnerOfRedTraps(): Promise<TestMember> {
  const records = ['T-1', 'T-2'].map((code) => buildAsset({ code, color: RED }));
  return createOwner(createMemoryServer(), { records });
}

/** Renders the asset table in selection mode, with T-1 selected. */
async function renderSelection(member: TestMember): Promise<ProjectSession> {
  const app = await renderProject(member);
  await app.navigate('Tabs', { screen: 'Tables' });
  await userEvent.longPress(await screen.findByRole('button', { name: /^T-1,/ }));
  return app.project;
}

function selectAll(): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name: 'Select all' }));
}

async function recolorSelection(colorName: string): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Recolour' }));
  await userEvent.press(screen.getByRole('radio', { name: colorName }));
  await userEvent.press(screen.getByRole('button', { name: /^Recolour \d/ }));
  await screen.findByText(/recoloured/);
}

function getColorsByCode({ records }: ProjectSession): Record<string, string | null> {
  return Object.fromEntries(records.getAssets().map(({ code, color }) => [code, color]));
}

it('recolours only the selected assets', async () => {
  const project = await renderSelection(await createOwnerOfRedTraps());

  await recolorSelection('Blue');

  expect(getColorsByCode(project)).toEqual({ 'T-1': BLUE, 'T-2': RED });
});

it('returns the selected assets to the project default', async () => {
  const project = await renderSelection(await createOwnerOfRedTraps());
  await selectAll();

  await recolorSelection('Project default');

  expect(getColorsByCode(project)).toEqual({ 'T-1': null, 'T-2': null });
});

it('skips the assets that the member may not edit', async () => {
  const editor = await addMember(await createOwnerOfRedTraps(), { editScope: 'own' });
  await saveAndSync(editor, [buildAsset({ code: 'T-3' })]);
  const project = await renderSelection(editor);
  await selectAll();

  await recolorSelection('Blue');

  expect(getColorsByCode(project)).toEqual({ 'T-1': RED, 'T-2': RED, 'T-3': BLUE });
});

it('hides Recolour from a Viewer', async () => {
  await renderSelection(await addMember(await createOwnerOfRedTraps(), { role: 'viewer' }));

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Recolour' })).not.toBeOnTheScreen();
});

it('opens Tag labels with the selected assets', async () => {
  await renderSelection(await createOwnerOfRedTraps());

  await userEvent.press(screen.getByRole('button', { name: 'Labels' }));

  expect(await screen.findByRole('button', { name: 'Print 1 label' })).toBeOnTheScreen();
});
