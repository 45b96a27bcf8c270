import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { RecordParamList } from '@/navigation/routes/recordRoutes';
import type { FakeDeviceState } from '@dev/fakes/device';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset } from '@dev/testing/builders';
import { createOwner, saveAndSync } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

const TRAP = buildAsset({ name: 'Trap 9', code: 'T-009' });

async function renderAssetForm(
  params: RecordParamList['AssetForm'] = {},
  deviceState: Partial<FakeDeviceState> = {},
) {
  const owner = await createOwner(createMemoryServer(), { records: [TRAP] });
  const app = await renderProject(owner, deviceState);
  await app.navigate('AssetForm', params);
  await screen.findByRole('button', { name: 'Save' });

  async function saveNewAsset() {
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Add Sample' });
    return app.project.records.getAssets().find(({ id }) => id !== TRAP.id);
  }

  return { ...app, owner, saveNewAsset };
}

it('suggests the next name in the series', async () => {
  await renderAssetForm();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trap 10');
});

it('saves an own colour', async () => {
  const { saveNewAsset } = await renderAssetForm();

  await selectOption('Marker colour', 'Own colour');
  await selectOption('Colours', 'Red');

  expect(await saveNewAsset()).toMatchObject({ color: '#D7362B' });
});

describe('code', () => {
  it('rejects a duplicate, whatever its case and spacing', async () => {
    await renderAssetForm();
    await fillField('Code', ' t-009 ');

    await pressButton('Save');

    expect(await screen.findByText('Code already used by Trap 9')).toBeOnTheScreen();
  });

  it('takes a scanned code', async () => {
    await renderAssetForm({}, { visibleTag: { text: 'T-131', isInsideFrame: true } });

    await pressButton('Scan code');

    expect(await screen.findByDisplayValue('T-131')).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('takes the GPS position at the time of saving', async () => {
    const { saveNewAsset, setDeviceState } = await renderAssetForm();
    const gps = { lat: -36.43, lng: 145.36, accuracyM: 6 };

    await setDeviceState({ gps });

    expect(await saveNewAsset()).toMatchObject(gps);
  });

  it('stores the GPS position of the last input in the draft', async () => {
    const gps = { lat: -36.43, lng: 145.36, accuracyM: 6 };
    const { project } = await renderAssetForm({}, { gps });
    await screen.findByText('Follows you until you save');

    await fillField('Notes', 'Behind the shed');

    expect(project.formDrafts.listDrafts()).toMatchObject([{ changes: { position: gps } }]);
  });

  it('takes the position of a long press, with no accuracy', async () => {
    const { saveNewAsset } = await renderAssetForm({ position: [145.36, -36.43] });

    expect(await saveNewAsset()).toMatchObject({ lat: -36.43, lng: 145.36, accuracyM: -1 });
  });

  it('takes typed coordinates', async () => {
    const { saveNewAsset } = await renderAssetForm();

    await pressButton('Type the position');
    await fillField('Latitude', '36,5 S');
    await fillField('Longitude', '145.25');
    await pressButton('Use this position');

    expect(await saveNewAsset()).toMatchObject({ lat: -36.5, lng: 145.25, accuracyM: -1 });
  });

  it('takes the position under the map pin', async () => {
    const { saveNewAsset } = await renderAssetForm();
    await pressButton('Pick on the map');
    const map = screen.getByLabelText('Map for picking the position');
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });

    const camera = { center: [145.25, -36.5], zoom: 17, headingDeg: 0 };
    fireEvent(within(map).getByTestId('map-view'), 'cameraChange', camera, true);
    await pressButton('Use this position');

    expect(await saveNewAsset()).toMatchObject({ lat: -36.5, lng: 145.25, accuracyM: -1 });
  });

  it('takes the average of the fixes after Improve accuracy', async () => {
    const { saveNewAsset, setDeviceState } = await renderAssetForm();

    await pressButton('Improve accuracy');
    for (const lat of [-36.42001, -36.42002, -36.42006]) {
      await setDeviceState({ gps: { lat, lng: 145.35, accuracyM: 5 } });
    }
    await pressButton('Use this position');

    expect(await saveNewAsset()).toMatchObject({ lat: expect.closeTo(-36.42003, 8), accuracyM: 5 });
  });

  it('disables the GPS sources, with an explanation, when location is denied', async () => {
    await renderAssetForm({}, { locationPermission: 'denied' });

    expect(screen.getByRole('button', { name: 'Use my position' })).toBeDisabled();
    expect(screen.getByText('Location is off.')).toBeOnTheScreen();
  });

  it('does not save without a position', async () => {
    await renderAssetForm({}, { gps: null });

    await pressButton('Save');

    expect(await screen.findByText(/^Position is required/)).toBeOnTheScreen();
  });
});

it('keeps a teammate’s change to another property during an edit', async () => {
  const { owner, project } = await renderAssetForm({ assetId: TRAP.id });
  await fillField('Name', 'Weir north');
  await act(() => saveAndSync(owner, [{ ...TRAP, notes: 'Gate is locked' }]));
  await act(() => project.sync.syncNow());

  await pressButton('Save');

  await waitFor(() =>
    expect(project.records.findById(TRAP.id)).toMatchObject({
      name: 'Weir north',
      notes: 'Gate is locked',
    }),
  );
});
