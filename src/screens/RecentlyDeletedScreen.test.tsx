import { screen } from '@testing-library/react-native';

import type { RecordInput } from '@/types/records';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildSample, buildShape } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const TRAP = buildAsset({ name: 'Packhouse east', code: 'T-014' });
const SAMPLE = buildSample({ assetId: TRAP.id });

async function renderAfterWrites(records: RecordInput[]) {
  const app = await renderProject(await createOwner(createMemoryServer(), { records }));
  await app.navigate('RecentlyDeleted');
  return app;
}

it('restores an asset with its samples', async () => {
  const { project } = await renderAfterWrites([TRAP, SAMPLE, { ...TRAP, deleted: true }]);

  await pressButton('Restore Packhouse east');

  await screen.findByText('Nothing deleted');
  expect(project.records.getSamples()).toHaveLength(1);
});

it('restores a shape', async () => {
  const shape = buildShape({ name: 'Detection zone' });
  const { project } = await renderAfterWrites([shape, { ...shape, deleted: true }]);

  await pressButton('Restore Detection zone');

  await screen.findByText('Nothing deleted');
  expect(project.records.getShapes()).toHaveLength(1);
});

it('omits a deleted sample while its asset is deleted too', async () => {
  await renderAfterWrites([TRAP, SAMPLE, { ...SAMPLE, deleted: true }, { ...TRAP, deleted: true }]);

  expect(await screen.findAllByRole('button', { name: /^Restore/ })).toHaveLength(1);
});

it('warns when the code of a restored asset has been reused', async () => {
  await renderAfterWrites([
    TRAP,
    { ...TRAP, deleted: true },
    buildAsset({ name: 'Weir north', code: 'T-014' }),
  ]);

  await pressButton('Restore Packhouse east');

  expect(await screen.findByText(/Code already used by Weir north/)).toBeOnTheScreen();
});
