import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { toLngLat } from '@/services/geo/coordinates';
import { projectPosition } from '@/services/geo/projection';
import type { RecordInput } from '@/types/records';
import type { FakeDevice, FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample, buildShape } from '@dev/testing/builders';
import { addMember, createOwner } from '@dev/testing/clients';
import { getMapProps, layOutMap, listMapFeatures, panMap, pressMap } from '@dev/testing/mapActions';
import { buildArea, buildViewport } from '@dev/testing/mapBuilders';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton, selectOption } from '@dev/testing/screenActions';

const PACKHOUSE = buildAsset({ name: 'Packhouse east', code: 'T-014', lng: 145.35, lat: -36.42 });
const WEIR = buildAsset({ name: 'Weir north', code: 'T-016', lng: 145.36, lat: -36.41 });

async function renderMap(records: RecordInput[], deviceState?: Partial<FakeDeviceState>) {
  const app = await renderProject(
    await createOwner(createMemoryServer(), { records }),
    deviceState,
  );
  await layOutMap('Project map');
  return app;
}

async function chooseLayerOption(groupLabel: string, name: string) {
  await pressButton('Map layers');
  await selectOption(groupLabel, name);
  await screen.findByRole('radio', { name, checked: true });
  await pressButton('Close');
}

function getLastCameraMove(device: FakeDevice): unknown {
  const moves = device.getState().systemCalls.filter((call) => call.startsWith('moveCamera:'));
  return JSON.parse(moves.at(-1)?.replace('moveCamera:', '') ?? 'null');
}

describe('markers', () => {
  it('opens Asset Detail on a tap', async () => {
    await renderMap([PACKHOUSE, WEIR]);

    await pressMap(toLngLat(WEIR));

    expect(await screen.findByRole('heading', { name: 'Weir north' })).toBeOnTheScreen();
  });

  it('offers a choice when several overlap', async () => {
    await renderMap([PACKHOUSE, { ...WEIR, lng: PACKHOUSE.lng, lat: PACKHOUSE.lat }]);

    await pressMap(toLngLat(PACKHOUSE));

    expect(await screen.findByRole('heading', { name: '2 assets here' })).toBeOnTheScreen();
  });

  it('shows only what is left of the round', async () => {
    await renderMap([PACKHOUSE, WEIR, buildSample({ assetId: PACKHOUSE.id, takenAt: Date.now() })]);

    await chooseLayerOption('Show assets', 'Not in 7 days');

    expect(listMapFeatures('assets')).toMatchObject([{ properties: { code: 'T-016' } }]);
    expect(screen.getByText('Not in 7 days: 1')).toBeOnTheScreen();
  });

  it('applies the roundFilter parameter again after the filter was cleared', async () => {
    const { navigate } = await renderMap([PACKHOUSE]);
    const openRound = () =>
      navigate('Tabs', { screen: 'Map', params: { roundFilter: 'notInWeek' } });
    await openRound();
    await pressButton(/Show all assets/);
    await waitFor(() => expect(screen.queryByText(/Not in 7 days/)).toBeNull());

    await openRound();

    expect(await screen.findByText(/Not in 7 days/)).toBeOnTheScreen();
  });

  it('names the nearest asset in the footer', async () => {
    await renderMap([PACKHOUSE, WEIR], { gps: { lng: 145.36, lat: -36.411, accuracyM: 3 } });

    expect(await screen.findByRole('button', { name: /Nearest · 111 m N/ })).toHaveTextContent(
      /Weir north · T-016/,
    );
  });
});

describe('adding an asset', () => {
  it('starts at the position of a long press', async () => {
    await renderMap([]);

    await pressMap([145.4, -36.5], 'onLongPress');

    expect(await screen.findByText('−36.500000, 145.400000')).toBeOnTheScreen();
  });

  it('is not offered to a Viewer', async () => {
    await renderProject(
      await addMember(await createOwner(createMemoryServer()), { role: 'viewer' }),
    );

    await layOutMap('Project map');

    expect(screen.queryByRole('button', { name: 'Add asset' })).toBeNull();
    expect(getMapProps().onLongPress).toBeUndefined();
  });
});

describe('camera', () => {
  it('opens fitted to the project, between the toolbars', async () => {
    await renderMap([PACKHOUSE, WEIR]);

    const viewport = buildViewport(getMapProps().initialCamera);
    expect(projectPosition(toLngLat(PACKHOUSE), viewport).x).toBeCloseTo(76);
    expect(projectPosition(toLngLat(WEIR), viewport).x).toBeCloseTo(viewport.width - 76);
  });

  it('opens where it was left', async () => {
    const { navigate, project } = await renderMap([PACKHOUSE]);
    await panMap([146, -37], 11);
    await waitFor(async () =>
      expect(await project.storage.getValue(STORAGE_KEYS.mapCamera)).not.toBeNull(),
    );
    await pressButton('Back');

    await navigate('Project', { projectId: project.id });
    await layOutMap('Project map');

    expect(getMapProps().initialCamera).toMatchObject({ center: [146, -37], zoom: 11 });
  });

  it('moves to the first asset of an empty project', async () => {
    const { device, project } = await renderMap([]);

    await act(() => project.saveRecords([buildAsset({ lng: 10, lat: 50 })]));

    expect(getLastCameraMove(device)).toMatchObject({
      center: [expect.closeTo(10), expect.closeTo(50)],
    });
  });

  it('follows the GPS on request', async () => {
    const { device, setDeviceState } = await renderMap([PACKHOUSE]);
    await pressButton('Follow my position');

    await setDeviceState({ gps: { lng: 145.3, lat: -36.3, accuracyM: 3 } });

    expect(getLastCameraMove(device)).toMatchObject({ center: [145.3, -36.3] });
  });

  it('stops following when the user moves the map', async () => {
    await renderMap([PACKHOUSE]);
    await pressButton('Follow my position');

    await panMap([146, -37], 11);

    expect(screen.getByRole('button', { name: 'Follow my position' })).toBeOnTheScreen();
  });
});

describe('layers', () => {
  it('draws the chosen base layer', async () => {
    await renderMap([PACKHOUSE]);

    await chooseLayerOption('Base layer', 'Terrain');

    expect(getMapProps().baseLayer).toBe('terrain');
  });

  it('hides shapes on request', async () => {
    await renderMap([buildShape()]);
    await pressButton('Map layers');

    await userEvent.press(screen.getByRole('switch', { name: 'Shapes' }));
    await pressButton('Close');

    await waitFor(() => expect(listMapFeatures('shapes')).toEqual([]));
  });

  it('explains a rejected token and keeps the markers on a plain background', async () => {
    await renderMap([PACKHOUSE], { isMapTokenRejected: true });

    expect(screen.getByText(/Mapbox refused/)).toBeOnTheScreen();
    expect(getMapProps().baseLayer).toBeNull();
    expect(listMapFeatures('assets')).toHaveLength(1);
  });

  it('falls back to the downloaded base layer offline, and says so', async () => {
    const { services, setDeviceState } = await renderMap([PACKHOUSE]);
    await act(() => services.offlineAreas.addArea('Valley', buildArea({ baseLayer: 'satellite' })));
    await waitFor(() => expect(services.offlineAreas.areas.getState()[0]?.state).toBe('ready'));

    await setDeviceState({ isAirplaneMode: true });

    expect(getMapProps().baseLayer).toBe('satellite');
    expect(screen.getByText('Showing downloaded Satellite')).toBeOnTheScreen();
  });

  it('rescales the heatmap to the samples in view', async () => {
    const field = buildField({ unit: 'flies' });
    const buildCount = ({ id, lng, lat }: typeof WEIR, count: number) =>
      buildSample({ assetId: id, lng, lat, values: { [field.id]: count } });
    await renderMap([field, PACKHOUSE, WEIR, buildCount(PACKHOUSE, 4), buildCount(WEIR, 31)]);
    await pressButton('Show heatmap');
    await screen.findByLabelText('Legend: 4 to 31 flies');

    await panMap(toLngLat(PACKHOUSE), 18);

    expect(await screen.findByLabelText('Legend: 0 to 4 flies')).toBeOnTheScreen();
  });
});

describe('location permission', () => {
  it('is explained before the system prompt', async () => {
    const { device } = await renderMap([PACKHOUSE], { locationPermission: 'undetermined' });

    expect(screen.getByText(/needed to position records/)).toBeOnTheScreen();
    expect(device.getState().locationPermission).toBe('undetermined');
  });

  it('disables following when denied', async () => {
    await renderMap([PACKHOUSE], { locationPermission: 'denied' });

    expect(screen.getByRole('button', { name: 'Follow my position' })).toBeDisabled();
  });

  it('leads to the system settings when blocked', async () => {
    const { device } = await renderMap([PACKHOUSE], { locationPermission: 'blocked' });

    await pressButton('Settings');

    expect(device.getState().systemCalls).toContain('openSystemSettings');
  });
});
