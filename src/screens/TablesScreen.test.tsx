import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField, buildSample, buildShape } from '@dev/testing/builders';
import { addMember, createOwner } from '@dev/testing/clients';
import { renderProject } from '@dev/testing/renderApp';

const field = buildField({ label: 'Fly count', unit: 'flies' });
const trap2 = buildAsset({ code: 'T-2', name: 'Weir north', lng: 145, lat: -36 });
const trap10 = buildAsset({ code: 'T-10', name: 'Mill Road', lng: 146, lat: -36 });
const circle = buildShape({ name: 'Outbreak zone', coords: [[145, -36]] });
const RECORDS = [
  field,
  trap10,
  trap2,
  circle,
  buildSample({ assetId: trap2.id, takenAt: Date.UTC(2020, 5, 1), values: { [field.id]: 12 } }),
  buildSample({ assetId: trap10.id, takenAt: Date.UTC(2020, 5, 8), values: { [field.id]: 3 } }),
];

async function renderTable(tabName: 'Assets' | 'Samples') {
  const app = await renderProject(await createOwner(createMemoryServer(), { records: RECORDS }));
  await app.navigate('Tabs', { screen: 'Tables' });
  await pressControl('radio', new RegExp(`^${tabName}`));
  return app;
}

async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** FlashList recycles its cells, so the tree order is not the order on screen. */
function listRowCodes(): string[] {
  const cells = screen.queryAllByRole('button', { name: /^T-\d+,/ }).map((row) => {
    let cell = row;
    while (cell.props.index === undefined && cell.parent) cell = cell.parent;
    return { index: cell.props.index, code: row.props.accessibilityLabel.split(',')[0] };
  });
  return cells.sort((a, b) => a.index - b.index).map(({ code }) => code);
}

describe('sorting', () => {
  it('lists T-2 before T-10', async () => {
    await renderTable('Assets');

    expect(listRowCodes()).toEqual(['T-2', 'T-10']);
  });

  it('lists the newest sample first', async () => {
    await renderTable('Samples');

    expect(listRowCodes()).toEqual(['T-10', 'T-2']);
  });

  it('sorts a number column with the highest value first', async () => {
    await renderTable('Samples');

    await pressControl('button', 'Sort by Fly count (flies)');

    expect(listRowCodes()).toEqual(['T-2', 'T-10']);
  });

  it('reverses the order when the sorted column is pressed', async () => {
    await renderTable('Assets');

    await pressControl('button', 'Sorted by Asset, ascending');

    expect(listRowCodes()).toEqual(['T-10', 'T-2']);
  });
});

describe('filtering', () => {
  it('searches the samples by asset code', async () => {
    await renderTable('Samples');

    fireEvent.changeText(screen.getByLabelText('Search by code or name'), 't-10');

    expect(listRowCodes()).toEqual(['T-10']);
  });

  it('filters by a custom date range', async () => {
    await renderTable('Samples');
    await pressControl('button', /^Filter by date/);
    await pressControl('radio', 'Custom range…');
    fireEvent.changeText(screen.getByLabelText('From'), '2020-05-25');
    fireEvent.changeText(screen.getByLabelText('To'), '2020-06-01');

    await pressControl('button', 'Apply dates');

    expect(listRowCodes()).toEqual(['T-2']);
  });

  it('filters by shape', async () => {
    await renderTable('Samples');
    await pressControl('button', /^Filter by asset/);

    await pressControl('radio', 'Outbreak zone');

    expect(listRowCodes()).toEqual(['T-2']);
  });

  it.each([
    ['checkbox', /Weir north/],
    ['button', 'Select everything inside Outbreak zone'],
  ] as const)('filters by the assets picked with the %s %s', async (role, name) => {
    await renderTable('Samples');
    await pressControl('button', /^Filter by asset/);
    await pressControl('radio', 'Choose assets…');
    await pressControl(role, name);

    await pressControl('button', 'Done · 1 selected');

    expect(listRowCodes()).toEqual(['T-2']);
  });

  it('offers to show all samples when none match', async () => {
    await renderTable('Samples');
    await pressControl('button', /^Filter by date/);
    await pressControl('radio', 'Last 7 days');

    await pressControl('button', 'Show all samples');

    expect(listRowCodes()).toEqual(['T-10', 'T-2']);
  });

  it('shows the assets inside the shape in the shapeId parameter', async () => {
    const app = await renderTable('Samples');

    await app.navigate('Tabs', { screen: 'Tables', params: { shapeId: circle.id } });

    expect(screen.getByRole('button', { name: /Last sampled: / })).toHaveAccessibleName(/^T-2,/);
  });

  it('shows the table in the kind parameter', async () => {
    const app = await renderTable('Assets');

    await app.navigate('Tabs', { screen: 'Tables', params: { kind: 'samples' } });

    expect(screen.getByRole('radio', { name: /^Samples/ })).toBeChecked();
  });

  it('shows the samples of the asset in the assetId parameter', async () => {
    const app = await renderTable('Assets');

    await app.navigate('Tabs', { screen: 'Tables', params: { assetId: trap2.id } });

    expect(screen.getByRole('button', { name: /Fly count: / })).toHaveAccessibleName(/^T-2,/);
  });
});

describe('with the keyboard open', () => {
  afterEach(() => act(async () => DeviceEventEmitter.emit('keyboardDidHide')));

  it('hides the filters if little height is left for rows', async () => {
    await renderTable('Samples');
    const endCoordinates = { height: Dimensions.get('window').height - 308 };

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

    expect(screen.queryByRole('button', { name: /^Filter by/ })).not.toBeOnTheScreen();
  });
});

it('shows when an asset was last sampled', async () => {
  await renderTable('Assets');

  expect(screen.getByRole('button', { name: /^T-2,/ })).toHaveAccessibleName(
    /Last sampled: 1 Jun 2020/,
  );
});

it('opens an asset from its row', async () => {
  await renderTable('Assets');

  await pressControl('button', /^T-2,/);

  expect(await screen.findByRole('heading', { name: 'Weir north' })).toBeOnTheScreen();
});

it('opens a sample from its row', async () => {
  await renderTable('Samples');

  await pressControl('button', /^T-2,/);

  expect(await screen.findByText('12 flies')).toBeOnTheScreen();
});

it('tells a member with a limited view', async () => {
  const owner = await createOwner(createMemoryServer(), { records: RECORDS });
  const app = await renderProject(await addMember(owner, { sampleScope: 'own' }));

  await app.navigate('Tabs', { screen: 'Tables' });

  expect(await screen.findByText(/You see only your own samples/)).toBeOnTheScreen();
});

describe('exporting', () => {
  it('passes the filter to Export', async () => {
    await renderTable('Samples');
    await pressControl('button', /^Filter by asset/);
    await pressControl('radio', 'Outbreak zone');

    await pressControl('button', 'Export these rows');

    expect(await screen.findByRole('button', { name: 'Share 1 sample' })).toBeOnTheScreen();
  });

  it('passes the search matches to Export', async () => {
    await renderTable('Assets');
    fireEvent.changeText(screen.getByLabelText('Search by code or name'), 'mill');

    await pressControl('button', 'Export these rows');

    expect(await screen.findByRole('button', { name: 'Share 1 asset' })).toBeOnTheScreen();
  });
});
