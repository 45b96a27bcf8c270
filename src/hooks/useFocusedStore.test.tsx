import { act, screen } from '@testing-library/react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

async function addAssetWhileMapIsCovered() {
  const owner = await createOwner(createMemoryServer(), { records: [buildAsset()] });
  const { project, navigate } = await renderProject(owner, { isAirplaneMode: true });
  await navigate('Shapes');
  await act(() => project.saveRecords([buildAsset()]));
}

it('shows a change that was made while the screen was covered', async () => {
  await addAssetWhileMapIsCovered();

  await pressButton('Back');

  expect(await screen.findByText('Owner · 2 assets')).toBeOnTheScreen();
});
