import { screen, waitFor } from '@testing-library/react-native';

import { EMPTY_FILTER } from '@/services/filters/recordFilter';
import { readFileText } from '@dev/fakes/documents';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { addMember, createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton, selectOption } from '@dev/testing/screenActions';

const WEIR = buildAsset({ name: 'Weir' });
const PROJECT = { records: [WEIR, buildAsset({ name: 'Mill' })] };

it('shares only the records that match the filter', async () => {
  const app = await renderProject(await createOwner(createMemoryServer(), PROJECT));
  await app.navigate('Export', {
    kind: 'assets',
    filter: { ...EMPTY_FILTER, assets: { kind: 'selected', assetIds: [WEIR.id] } },
  });

  await pressButton('Share 1 asset');

  const text = await waitFor(() => readFileText(app.device.getState().sharedFiles[0]));
  expect(text.match(/Weir|Mill/g)).toEqual(['Weir']);
});

it('passes its filter to the heatmap export', async () => {
  const app = await renderProject(await createOwner(createMemoryServer(), PROJECT));
  await app.navigate('Export', { filter: { ...EMPTY_FILTER, dateRange: { kind: 'thisYear' } } });

  await selectOption('What to export', 'Heatmap');

  await screen.findByRole('button', { name: 'Share PNG' });
  expect(screen.getByRole('button', { name: /This year/ })).toBeOnTheScreen();
});

it('says when there is nothing to export', async () => {
  const app = await renderProject(await createOwner(createMemoryServer(), PROJECT));

  await app.navigate('Export', { kind: 'samples' });

  expect(await screen.findByText('No samples yet')).toBeOnTheScreen();
});

it('tells a member that their view is limited', async () => {
  const owner = await createOwner(createMemoryServer(), PROJECT);
  const app = await renderProject(await addMember(owner, { sampleScope: 'own' }));

  await app.navigate('Export');

  expect(await screen.findByText(/You see only your own samples/)).toBeOnTheScreen();
});
