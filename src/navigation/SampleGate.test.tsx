import { act, screen } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildSample } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { layOutMap, listMapFeatures } from '@dev/testing/mapActions';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

const ASSET = buildAsset({ name: 'Packhouse east' });
/** The project record and the asset are in segment 0. */
const SAMPLE_SEGMENT_KEY = /\/record-cache\/1$/;

/** Opens a project with one sample, whose read blocks until `finishLoading` is called. */
async function renderWhileLoading() {
  const records = [ASSET, buildSample({ assetId: ASSET.id })];
  const { backend, disk, project, user } = await createOwner(createMemoryServer(), { records });
  await user.projects.stop();

  const sampleLock = new Mutex();
  await sampleLock.acquire();
  const { getMany } = disk.values;
  jest.spyOn(disk.values, 'getMany').mockImplementation(async (keys) => {
    if (SAMPLE_SEGMENT_KEY.test(keys[0])) await sampleLock.waitForUnlock();
    return getMany(keys);
  });

  const app = await renderApp(backend, { isAirplaneMode: true }, disk);
  await app.navigate('Project', { projectId: project.id });
  await layOutMap('Project map');
  return { ...app, finishLoading: () => act(async () => sampleLock.release()) };
}

it('shows the markers while the samples load', async () => {
  await renderWhileLoading();

  expect(listMapFeatures('assets')).toHaveLength(1);
});

it.each([
  ['AssetDetail', { assetId: ASSET.id }],
  ['Export', { kind: 'samples' }],
  ['Tabs', { screen: 'Tables' }],
])('defers %s %j while the samples load', async (name, params) => {
  const { navigate } = await renderWhileLoading();

  await navigate(name, params);

  expect(screen.getByText('Opening…')).toBeOnTheScreen();
});

it('shows the requested screen once the samples are loaded', async () => {
  const { navigate, finishLoading } = await renderWhileLoading();
  await navigate('Tabs', { screen: 'Tables' });

  await finishLoading();

  expect(await screen.findByText('Samples · 1')).toBeOnTheScreen();
});

it('draws a heatmap that was requested early once the samples are loaded', async () => {
  const { finishLoading } = await renderWhileLoading();
  await pressButton('Show heatmap');
  await screen.findByText('Loading samples…');

  await finishLoading();

  expect(await screen.findByLabelText(/^Legend:/)).toBeOnTheScreen();
});

it('applies no round filter while the samples load', async () => {
  const { navigate } = await renderWhileLoading();

  await navigate('Tabs', { screen: 'Map', params: { roundFilter: 'notInWeek' } });

  await screen.findByText('Loading samples…');
  expect(screen.queryByText(/^Not in 7 days/)).toBeNull();
});

it('opens the scanner while the samples load', async () => {
  await renderWhileLoading();

  await pressButton('Scan');

  expect(await screen.findByLabelText('Type a code')).toBeOnTheScreen();
});
