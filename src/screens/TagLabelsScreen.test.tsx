import { screen, waitFor } from '@testing-library/react-native';

import { readFileText } from '@dev/fakes/documents';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const CHOSEN_ASSETS = [buildAsset({ code: 'T-10' }), buildAsset({ code: 'T-2' })];
const PROJECT = { records: [...CHOSEN_ASSETS, buildAsset({ code: 'T-3' }), buildAsset()] };

it('prints the chosen assets in the order of their codes', async () => {
  const app = await renderProject(await createOwner(createMemoryServer(), PROJECT));
  await app.navigate('TagLabels', { assetIds: CHOSEN_ASSETS.map(({ id }) => id) });

  await pressButton('Print 2 labels');

  const html = await waitFor(() => readFileText(app.device.getState().sharedFiles[0]));
  expect(html.match(/T-\d+/g)).toEqual(['T-2', 'T-10']);
});

it('says how many assets have no code', async () => {
  const app = await renderProject(await createOwner(createMemoryServer(), PROJECT));

  await app.navigate('TagLabels');

  expect(await screen.findByText(/1 asset has no usable code/)).toBeOnTheScreen();
});
