import { act, screen } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { addMember, createOwner, removeMember } from '@dev/testing/clients';
import { drawHectare, renderMeasure } from '@dev/testing/renderMeasure';
import { pressButton } from '@dev/testing/screenActions';

async function renderUnfinishedDrawing(role) {
  const owner = await createOwner(createMemoryServer());
  const member = await addMember(owner, { role });
  const app = await renderMeasure({ member });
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

it("does not keep a project for a former Viewer's measurement", async () => {
  const { endAccess } = await renderUnfinishedDrawing('viewer');

  await endAccess();

  expect(await screen.findByRole('heading', { name: 'Project closed' })).toBeOnTheScreen();
});
