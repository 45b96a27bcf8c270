import { screen } from '@testing-library/react-native';

import type { FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { addMember, createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton, selectOption } from '@dev/testing/screenActions';

const ASSET = buildAsset({ lng: 145, lat: -36, notes: 'Ring before entering.' });

// A thousandth of a degree of latitude is 111.195 m.
const START = { lng: 145, lat: -36.006, accuracyM: 3 };
const END = { lng: 145, lat: -36.00005, accuracyM: 3 };
const WALK = [
  { gps: { ...START, lat: -36.002 }, distance: '222.39 m' },
  { gps: END, distance: '5.56 m' },
  { gps: { ...START, lat: -36.00012 }, distance: '13.34 m' },
  { gps: END, distance: '5.56 m' },
];

async function renderNavigate(
  deviceState: Partial<FakeDeviceState> = {},
  role: 'editor' | 'viewer' = 'editor',
) {
  const owner = await createOwner(createMemoryServer(), { records: [ASSET] });
  const app = await renderProject(await addMember(owner, { role }), {
    gps: START,
    isAirplaneMode: true,
    ...deviceState,
  });
  await screen.findByLabelText('Project map');
  await app.navigate('Navigate', { assetId: ASSET.id });
  return app;
}

it('shows the distance, bearing, ETA and instruction offline', async () => {
  await renderNavigate();

  expect(await screen.findByText('667.17 m')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Bearing: 0°/)).toBeOnTheScreen();
  expect(screen.getByLabelText('ETA: 8 min')).toBeOnTheScreen();
  expect(screen.getByText('Head north')).toBeOnTheScreen();
});

it('estimates the time for driving', async () => {
  await renderNavigate();

  await selectOption('Travel mode', 'Driving');

  expect(screen.getByLabelText('ETA: 1 min')).toBeOnTheScreen();
});

it('gives the turn from the compass heading', async () => {
  const { setDeviceState } = await renderNavigate();

  await setDeviceState({ headingDeg: 90 });

  expect(screen.getByText('Turn left · straight line')).toBeOnTheScreen();
});

it('plays one haptic on arrival, although the GPS drifts', async () => {
  const { device, setDeviceState } = await renderNavigate();

  for (const { gps, distance } of WALK) {
    await setDeviceState({ gps });
    await screen.findByText(distance);
  }

  expect(device.getState().systemCalls.filter((call) => call === 'haptic:success')).toHaveLength(1);
});

it('shows the notes of the asset', async () => {
  await renderNavigate();

  expect(await screen.findByText('Ring before entering.')).toBeOnTheScreen();
});

it('shows no ETA after arrival', async () => {
  await renderNavigate({ gps: END });

  await screen.findByText('You have arrived');

  expect(screen.getByLabelText('ETA: –')).toBeOnTheScreen();
});

it('offers Add Sample on arrival', async () => {
  await renderNavigate({ gps: END });

  await pressButton('Add Sample');

  expect(await screen.findByRole('heading', { name: 'New sample' })).toBeOnTheScreen();
});

it('offers a Viewer no Add Sample on arrival', async () => {
  await renderNavigate({ gps: END }, 'viewer');

  await screen.findByText('You have arrived');

  expect(screen.queryByRole('button', { name: 'Add Sample' })).toBeNull();
});

it('keeps the screen awake until it is closed', async () => {
  const { device } = await renderNavigate();

  await pressButton('Close');

  expect(device.getState().systemCalls.filter((call) => call.endsWith(':navigate'))).toEqual([
    'keepAwake:navigate',
    'allowSleep:navigate',
  ]);
});

it('hands the coordinates to the maps app', async () => {
  const { device } = await renderNavigate();

  await pressButton('Road directions in Maps');

  expect(device.getState().systemCalls).toContainEqual(
    expect.stringMatching(/^openUrl:.*-36\.000000,145\.000000/),
  );
});

it('gives the reason and a settings button when location is blocked', async () => {
  await renderNavigate({ locationPermission: 'blocked' });

  expect(await screen.findByText(/needs it to guide you/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
