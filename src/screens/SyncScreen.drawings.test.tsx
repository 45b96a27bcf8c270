import { act, screen } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { addMember, createOwner, removeMember } from '@dev/testing/clients';
import { drawHectare, renderMeasure } from '@dev/testing/renderMeasure';
import { pressButton } from '@dev/testing/screenActions';

async function renderUnfinishedDrawing(role, mode = 'draw') {
  const owner = await createOwner(createMemoryServer());
  const member = await addMember(owner, { role });
  const app = await renderMeasure({ member, params: { mode } });
  await drawHectare();
  await pressButton('Close');
  await app.navigate('Sync');
  return { endAccess: () => act(() => removeMember(owner, member)) };
}

it('opens an unfinished drawing on Continue', async () => {
  await renderUnfinishedDrawing('editor');
  await pressButton(/4 unsaved points/);

  await pressButton('Continue');

  expect(await screen.findByText(/\(1\.00 ha\)$/)).toBeOnTheScreen();
});

it('keeps an unfinished drawing after access is lost', async () => {
  const { endAccess } = await renderUnfinishedDrawing('editor');

  await endAccess();

  await screen.findByText(/^You no longer have access/);
  expect(screen.getByRole('button', { name: /4 unsaved points/ })).toBeOnTheScreen();
});

it.each([
  ['viewer', 'draw'],
  ['editor', 'measure'],
])('does not keep a project for the measurement of a former %s in %s mode', async (role, mode) => {
  const { endAccess } = await renderUnfinishedDrawing(role, mode);

  await endAccess();

  expect(await screen.findByRole('heading', { name: 'Project closed' })).toBeOnTheScreen();
});
