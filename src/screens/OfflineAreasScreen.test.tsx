import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';
import { layOutMap, listMapFeatures, panMap } from '@dev/testing/mapActions';
import { renderProject } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/screenActions';

async function renderDownloadScreen(deviceState?: Partial<FakeDeviceState>) {
  const owner = await createOwner(createMemoryServer(), { records: [buildAsset()] });
  const app = await renderProject(owner, deviceState);
  await pressButton('Download area');
  await layOutMap('Area to download');
  return app;
}

it('lists a downloaded area with its name and size', async () => {
  await renderDownloadScreen();
  await fillField('Name', 'Valley orchards');

  await pressButton('Download Street map');

  expect(await screen.findByText(/^Ready · [\d.]+ MB$/)).toBeOnTheScreen();
  expect(screen.getByText('Valley orchards')).toBeOnTheScreen();
});

it('requires a name', async () => {
  await renderDownloadScreen();
  await fillField('Name', ' ');

  await pressButton('Download Street map');

  expect(await screen.findByText('Name is required')).toBeOnTheScreen();
});

it('blocks a download of over 6,000 tiles, and says what to reduce', async () => {
  await renderDownloadScreen();

  await panMap([145.35, -36.42], 7);

  expect(await screen.findByText(/Frame a smaller area, or lower the detail/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download Street map' })).toBeDisabled();
});

it('lets a screen reader adjust the zoom range', async () => {
  await renderDownloadScreen();

  fireEvent(screen.getByRole('slider', { name: 'Closest zoom' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('Zoom 8 to 15 · tracks')).toBeOnTheScreen();
});

it('cancels a download that waits for a connection', async () => {
  await renderDownloadScreen({ isAirplaneMode: true });
  await pressButton('Download Street map');
  await screen.findByText('Waiting for a connection');

  await pressButton('Cancel Area 1');

  expect(await screen.findByText('Take the map with you')).toBeOnTheScreen();
});

it('retries a failed download', async () => {
  const { setDeviceState } = await renderDownloadScreen();
  await setDeviceState({ isMapTokenRejected: true });
  await pressButton('Download Street map');
  await screen.findByText(/The download stopped/);
  await setDeviceState({ isMapTokenRejected: false });

  await pressButton('Retry');

  expect(await screen.findByText(/^Ready/)).toBeOnTheScreen();
});

it('outlines an area on a map', async () => {
  await renderDownloadScreen();
  await pressButton('Download Street map');

  await pressButton('Show on map: Area 1');
  await layOutMap('Map of Area 1');

  expect(listMapFeatures('offline-area')).toHaveLength(1);
});

it('deletes an area after confirmation', async () => {
  await renderDownloadScreen();
  await pressButton('Download Street map');
  await pressButton('Delete Area 1');

  await pressButton('Delete');

  expect(await screen.findByText('Take the map with you')).toBeOnTheScreen();
});
