import { screen } from '@testing-library/react-native';

import type { RecordInput } from '@/types/records';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildShape } from '@dev/testing/builders';
import { addMember, createOwner } from '@dev/testing/clients';
import { buildAssetAt, buildHectare, buildPosition, buildRegularRing } from '@dev/testing/geometry';
import {
  dragHandle,
  drawHectare,
  renderMeasure,
  tapHandle,
  tapMap,
} from '@dev/testing/renderMeasure';
import { fillField, pressButton, selectOption } from '@dev/testing/screenActions';

const HECTARE_TEXT = /^(9,999|10,000)\.\d\d m² \(1\.00 ha\)$/;
const INCOMPLETE_POLYGON_TEXT = /needs at least 3 points/;

function createOwnerWith(...records: RecordInput[]) {
  return createOwner(createMemoryServer(), { records });
}

describe('the readout', () => {
  it('shows the area, the perimeter and the assets inside a polygon', async () => {
    const assets = [buildAssetAt(buildPosition(50, 50)), buildAssetAt(buildPosition(-50, 50))];
    await renderMeasure({ member: await createOwnerWith(...assets) });

    await drawHectare();

    expect(screen.getByText(HECTARE_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Perimeter: 400.00 m')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Assets.*: 1$/)).toBeOnTheScreen();
  });

  it('shows the distance and bearing between two assets', async () => {
    const assets = [buildAssetAt([0, 0]), buildAssetAt(buildPosition(90, 120))];
    await renderMeasure({ member: await createOwnerWith(...assets) });
    await selectOption('Tool', 'Assets');

    await tapMap([0, 0], [90, 120]);

    expect(screen.getAllByText('150.00 m')).not.toHaveLength(0);
    expect(screen.getByLabelText('Bearing: 36.9° NE')).toBeOnTheScreen();
  });

  it('switches to imperial units without changing the setting', async () => {
    const { services } = await renderMeasure();
    await drawHectare();

    await selectOption('Units', 'Imperial');

    expect(screen.getByLabelText('Perimeter: 1,312.34 ft')).toBeOnTheScreen();
    expect(services.preferences.value.units).toBe('metric');
  });
});

describe('editing', () => {
  it('deletes the selected vertex', async () => {
    await renderMeasure();
    await drawHectare();
    await tapHandle('Point 3');

    await pressButton('Delete point');

    expect(screen.getByLabelText('Perimeter: 341.42 m')).toBeOnTheScreen();
  });

  it('restores a discarded drawing on Undo', async () => {
    await renderMeasure();
    await drawHectare();
    await pressButton('Discard');

    await pressButton('Undo');

    expect(screen.getByText(HECTARE_TEXT)).toBeOnTheScreen();
  });

  it('starts with a circle around the asset in the route', async () => {
    const asset = buildAssetAt([0, 0], { code: 'T-098' });

    await renderMeasure({ member: await createOwnerWith(asset), params: { assetId: asset.id } });

    expect(screen.getByText('Centred on T-098')).toBeOnTheScreen();
  });
});

describe('bad input', () => {
  it('asks for a third vertex and does not allow saving', async () => {
    await renderMeasure();

    await tapMap([0, 0], [100, 0]);

    expect(screen.getByText(INCOMPLETE_POLYGON_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save shape' })).toBeDisabled();
  });

  it('replaces the area with a message when a drag makes edges cross', async () => {
    await renderMeasure();
    await drawHectare();

    await dragHandle('Point 1', { x: 150, y: -50 });

    expect(screen.getByText(/Two edges cross/)).toBeOnTheScreen();
    expect(screen.queryByText(/m²/)).not.toBeOnTheScreen();
  });

  it('keeps the radius when the typed one is not positive', async () => {
    await renderMeasure();
    await selectOption('Tool', 'Circle');
    await tapMap([0, 0]);
    await pressButton('Radius: 100 m');
    await fillField('Radius (m)', '-5');

    await pressButton('Set radius');

    expect(await screen.findByText('The radius must be more than 0')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Radius: 100 m', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('states the limit when a tap would add vertex 5,001', async () => {
    const shape = buildShape({
      kind: 'line',
      coords: buildRegularRing(5000, 1000, 145),
      radiusM: null,
    });
    await renderMeasure({ member: await createOwnerWith(shape), params: { shapeId: shape.id } });

    await tapMap([0, 0]);

    expect(screen.getByText(/up to 5,000 points/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Points: 5,000')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('saves a named shape and opens its detail', async () => {
    const { project } = await renderMeasure();
    await drawHectare();
    await pressButton('Save shape');
    await fillField('Name', 'Block A');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Block A' })).toBeOnTheScreen();
    expect(project.records.getShapes()).toMatchObject([{ kind: 'polygon', name: 'Block A' }]);
  });

  it('shows a failed save in the name sheet', async () => {
    const app = await renderMeasure();
    await drawHectare();
    await pressButton('Save shape');
    await app.setDeviceState({ isStorageFull: true });

    await pressButton('Save');

    expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
  });

  it('replaces the geometry of an edited shape', async () => {
    const shape = buildShape({ kind: 'line', coords: buildHectare(), radiusM: null });
    const { project } = await renderMeasure({
      member: await createOwnerWith(shape),
      params: { shapeId: shape.id },
    });
    await tapMap([-50, 50]);

    await pressButton('Save changes');

    await screen.findByText('Shape saved');
    expect(project.records.findRecord('shape', shape.id)?.coords).toHaveLength(5);
  });

  it('asks before discarding changes to a saved shape', async () => {
    const shape = buildShape({ kind: 'line', coords: buildHectare(), radiusM: null });
    await renderMeasure({ member: await createOwnerWith(shape), params: { shapeId: shape.id } });
    await tapMap([-50, 50]);

    await pressButton('Discard');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('lets a Viewer measure but not save', async () => {
    await renderMeasure({ member: await addMember(await createOwnerWith(), { role: 'viewer' }) });

    await drawHectare();

    expect(screen.getByText(HECTARE_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save shape' })).not.toBeOnTheScreen();
  });
});
