import { screen, userEvent } from '@testing-library/react-native';

import type { RecordInput } from '@/types/records';
import { buildTextFile } from '@dev/fakes/documents';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildField } from '@dev/testing/builders';
import { addMember, createOwner } from '@dev/testing/clients';
import { NEW_TRAPS_CSV } from '@dev/testing/importFiles';
import { renderProject } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';

async function pressRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function chooseFile(kind: 'Assets' | 'Samples', text: string, records: RecordInput[] = []) {
  const owner = await createOwner(createMemoryServer(), { records });
  const fileToPick = buildTextFile('traps.csv', text);
  const app = await renderProject(owner, { fileToPick, isAirplaneMode: true });
  await app.navigate('Import');
  await pressRadio(kind);
  await pressButton('Choose a CSV file');
  return app;
}

it('names the cause when a file cannot be read', async () => {
  await chooseFile('Assets', 'PK\u0003\u0004');

  expect(await screen.findByText(/Cannot import traps.csv. This is a workbook/)).toBeOnTheScreen();
});

it('offers no preview while a required column is missing', async () => {
  await chooseFile('Assets', 'what,lat,lng\nWeir,1,2');

  expect(await screen.findByRole('button', { name: 'Preview 1 row' })).toBeDisabled();
});

it('reads the column that the user chooses', async () => {
  await chooseFile('Assets', 'what,lat,lng\nWeir,1,2');

  await pressButton('Name: Choose');
  await pressRadio(/what/);
  await pressButton('Preview 1 row');

  expect(await screen.findByLabelText('1 valid')).toBeOnTheScreen();
});

it('lists the columns that will not be imported', async () => {
  await chooseFile('Assets', 'name,lat,lng,depth\nWeir,1,2,3');

  expect(await screen.findByText('Not imported: depth')).toBeOnTheScreen();
});

it('adds the unmapped columns to the notes on request', async () => {
  const { project } = await chooseFile(
    'Assets',
    'name,lat,lng,notes,Host,Owner\nWeir,1,2,Shaded,Peach,NA',
  );
  await userEvent.press(await screen.findByRole('switch', { name: /Add other columns/ }));
  await pressButton('Preview 1 row');

  await pressButton('Import 1 asset');

  await screen.findByText('1 asset imported');
  expect(project.records.getAssets()).toMatchObject([{ notes: 'Shaded\nHost: Peach' }]);
});

it('says how many rows were skipped', async () => {
  await chooseFile('Assets', NEW_TRAPS_CSV);
  await pressButton('Preview 10 rows');

  await pressButton('Import 8 assets');

  expect(await screen.findByText('2 invalid rows were skipped.')).toBeOnTheScreen();
});

it('swaps latitude and longitude in one tap', async () => {
  await chooseFile('Assets', 'name,lat,lng\nWeir,145.35,-36.42');

  await pressButton('Swap');

  expect(screen.getByRole('button', { name: 'Latitude: lng' })).toBeOnTheScreen();
});

describe('with ambiguous dates', () => {
  const records = [buildAsset({ code: 'T-1' }), buildField()];
  beforeEach(() => chooseFile('Samples', 'code,date,count\nT-1,01/02/2024,7', records));

  it('offers no preview until the order is chosen', async () => {
    expect(await screen.findByRole('button', { name: 'Preview 1 row' })).toBeDisabled();
  });

  it('reads them in the chosen order', async () => {
    await pressRadio(/Month first/);
    await pressButton('Preview 1 row');

    expect(await screen.findByText('2 Jan 2024 · Count: 7')).toBeOnTheScreen();
  });
});

it('goes back one step at a time', async () => {
  await chooseFile('Assets', NEW_TRAPS_CSV);
  await pressButton('Preview 10 rows');

  await pressButton('Back');

  expect(await screen.findByText('Step 2 of 3 · traps.csv')).toBeOnTheScreen();
});

it('warns that the project already holds every row', async () => {
  const weir = buildAsset({ name: 'Weir', lat: 1, lng: 2 });
  await chooseFile('Assets', 'name,lat,lng\nWeir,1,2', [weir]);

  await pressButton('Preview 1 row');

  expect(await screen.findByText(/1 row is already in the project/)).toBeOnTheScreen();
});

it('removes the imported assets on Undo', async () => {
  const { project } = await chooseFile('Assets', NEW_TRAPS_CSV);
  await pressButton('Preview 10 rows');
  await pressButton('Import 8 assets');

  await pressButton('Undo import');
  await pressButton('Remove');

  await screen.findByText('Import undone');
  expect(project.records.getAssets()).toEqual([]);
});

it('offers a Viewer no file picker', async () => {
  const owner = await createOwner(createMemoryServer());
  const app = await renderProject(await addMember(owner, { role: 'viewer' }));

  await app.navigate('Import');

  expect(await screen.findByText('You can only view this project')).toBeOnTheScreen();
});
