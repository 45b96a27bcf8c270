import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns';
import { range } from 'es-toolkit';

import { buildField } from '@dev/testing/builders';
import { COUNT_FIELD, renderSampleForm, TRAP } from '@dev/testing/renderSampleForm';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

const waitForAssetDetail = () => screen.findByRole('button', { name: 'Add Sample' });

afterEach(() => jest.restoreAllMocks());

describe('stamp', () => {
  it('shows the live accuracy and the distance from the asset', async () => {
    const app = await renderSampleForm();

    await app.setDeviceState({ gps: { lat: TRAP.lat + 0.0001, lng: TRAP.lng, accuracyM: 18 } });

    expect(screen.getByText('± 18 m')).toBeOnTheScreen();
    expect(screen.getByText('11 m from asset')).toBeOnTheScreen();
  });

  it('takes the position at the time of saving', async () => {
    const app = await renderSampleForm();
    const gps = { lat: -36.42031, lng: 145.35072, accuracyM: 5 };
    await fillField('Count', '7');
    await app.setDeviceState({ gps });

    await pressButton('Save');

    await waitForAssetDetail();
    expect(app.listSamples()).toMatchObject([{ ...gps, values: { [COUNT_FIELD.id]: 7 } }]);
  });

  it('asks before saving more than 100 m from the asset', async () => {
    const gps = { lat: TRAP.lat + 0.001, lng: TRAP.lng, accuracyM: 3 };
    const app = await renderSampleForm({ fields: [], deviceState: { gps } });

    await pressButton('Save');

    expect(await screen.findByText(/^You are 111 m from Packhouse east/)).toBeOnTheScreen();
    expect(app.listSamples()).toEqual([]);
  });

  it.each([{ gps: null }, { locationPermission: 'denied' } as const])(
    'after a warning, saves and labels the asset position with %j',
    async (deviceState) => {
      const app = await renderSampleForm({ fields: [], deviceState });

      await pressButton('Save');
      await pressButton('Save anyway');

      expect(await screen.findByRole('button', { name: /No GPS fix/ })).toBeOnTheScreen();
      expect(app.listSamples()).toMatchObject([{ lat: TRAP.lat, lng: TRAP.lng, accuracyM: -1 }]);
    },
  );

  it('warns when the clock differs from GPS time by more than 5 minutes', async () => {
    const { services } = await renderSampleForm();

    act(() =>
      services.locationTracker.state.setState({ clockOffsetMs: minutesToMilliseconds(12) }),
    );

    expect(screen.getByText('This phone’s clock is 12 minutes slow.')).toBeOnTheScreen();
  });

  it('warns when the clock differs from server time by more than 5 minutes', async () => {
    const { services } = await renderSampleForm({ deviceState: { isAirplaneMode: true } });

    await act(async () =>
      services.connectivity.setState({ serverClockOffsetMs: minutesToMilliseconds(-12) }),
    );

    expect(screen.getByText(/^This phone’s clock was 12 minutes fast/)).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('steps a whole number with the + button', async () => {
    await renderSampleForm();
    await fillField('Count', '6');

    await pressButton('Increase Count');

    expect(screen.getByLabelText('Count')).toHaveDisplayValue('7');
  });

  it('enters a sign and a decimal point without the system keypad', async () => {
    await renderSampleForm({ fields: [buildField({ label: 'Temperature' })] });
    await fillField('Temperature', '1');

    await pressButton('Change sign of Temperature');
    await pressButton('Add decimal point to Temperature');

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('-1.');
  });

  it('keeps an ambiguous number and gives the reason', async () => {
    await renderSampleForm();
    await fillField('Count', '1,500');

    await pressButton('Save');

    expect(await screen.findByText(/^Count could mean 1500 or 1.5/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Count')).toHaveDisplayValue('1,500');
  });

  it('saves No for a required boolean', async () => {
    const lure = buildField({ label: 'Lure replaced', type: 'boolean', required: true });
    const app = await renderSampleForm({ fields: [lure] });
    await selectOption('Lure replaced', 'No');

    await pressButton('Save');

    await waitForAssetDetail();
    expect(app.listSamples()[0]?.values).toEqual({ [lure.id]: false });
  });

  it('clears a choice on a second tap', async () => {
    await renderSampleForm({
      fields: [buildField({ label: 'Condition', type: 'choice', options: ['Good'] })],
    });
    await selectOption('Condition', 'Good');

    await selectOption('Condition', 'Good');

    expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
  });

  it('offers a long list of options in a sheet', async () => {
    const options = range(1, 21).map((number) => `Species ${number}`);
    await renderSampleForm({ fields: [buildField({ label: 'Species', type: 'choice', options })] });

    await pressButton('Species: Choose');
    await userEvent.press(screen.getByRole('radio', { name: 'Species 20' }));

    expect(screen.getByRole('button', { name: 'Species: Species 20' })).toBeOnTheScreen();
  });

  it('shows the previous value', async () => {
    await renderSampleForm({ sample: { values: { [COUNT_FIELD.id]: 4 } } });

    expect(screen.getByText('Last time: 4 flies')).toBeOnTheScreen();
  });

  it('says that a teammate already sampled the asset today', async () => {
    const takenAt = new Date(2027, 0, 9, 9, 12).getTime();
    jest.spyOn(Date, 'now').mockReturnValue(takenAt);

    await renderSampleForm({ sample: { takenAt } });

    expect(
      screen.getByText('Maya Okafor already sampled this asset today at 9:12.'),
    ).toBeOnTheScreen();
  });

  it('shows the notes of the asset after a scan', async () => {
    const { project } = await renderSampleForm({ mode: 'scan' });

    await act(() => project.saveRecords([{ ...TRAP, notes: 'Ring before entering' }]));

    expect(screen.getByText('Ring before entering')).toBeOnTheScreen();
  });

  it('focuses the first field after a scan', async () => {
    await renderSampleForm({ mode: 'scan' });

    expect(screen.getByLabelText('Count')).toHaveProp('autoFocus', true);
  });
});

describe('saving', () => {
  it('writes once on a double tap', async () => {
    const app = await renderSampleForm({ fields: [], deviceState: { isAirplaneMode: true } });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitForAssetDetail();
    expect(app.project.outbox.getPendingWrites()).toHaveLength(1);
  });

  it('shows a storage failure and keeps the form', async () => {
    const app = await renderSampleForm({ deviceState: { isAirplaneMode: true } });
    await fillField('Count', '7');
    await app.setDeviceState({ isStorageFull: true });

    await pressButton('Save');

    expect(await screen.findByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Count')).toHaveDisplayValue('7');
  });

  it('opens the Scanner after Save & scan next', async () => {
    await renderSampleForm({ fields: [] });

    await pressButton('Save & scan next');

    expect(await screen.findByRole('heading', { name: 'Scan a tag' })).toBeOnTheScreen();
  });
});
