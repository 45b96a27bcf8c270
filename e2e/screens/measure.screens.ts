import { range } from 'es-toolkit';

import type { LngLat } from '@/types/geo';
import { createDemoTeam } from '@dev/demo/seedDemo';
import type { Backend } from '@dev/fakes/network';
import { buildShape } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync, type TestMember } from '@dev/testing/clients';
import { buildAssetAt } from '@dev/testing/geometry';

import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import {
  chooseOption,
  dragPosition,
  openDrawingScreen,
  tapPositions,
  typeRadius,
  waitForDrawingMap,
} from '../support/drawing';
import { test } from '../support/fixtures';

const PACKHOUSE: LngLat = [145.3507, -36.4203];
const NORTH_WEST: LngLat = [145.3499, -36.419];
const NORTH_EAST: LngLat = [145.3517, -36.4194];
const SOUTH_EAST: LngLat = [145.3511, -36.4215];
const SOUTH_WEST: LngLat = [145.3493, -36.4211];
const VALLEY_ROAD: LngLat = [145.3494, -36.4198];
const ZOOM = 15.5;

function createTrapOwner(backend: Backend): Promise<TestMember> {
  const records = [
    buildAssetAt(PACKHOUSE, { code: 'T-014' }),
    buildAssetAt(VALLEY_ROAD, { code: 'T-020', name: 'Valley Road 4' }),
  ];
  return createOwner(backend, { records });
}

/** Moves the GPS position along an ellipse around the packhouse, which takes about 50 steps. */
async function walkEllipse(app: AppPage, stepIndexes: number[]): Promise<void> {
  for (const stepIndex of stepIndexes) {
    const lng = PACKHOUSE[0] + 0.0012 * Math.cos(stepIndex / 8);
    const lat = PACKHOUSE[1] + 0.0008 * Math.sin(stepIndex / 8);
    await app.setDeviceState({ gps: { lng, lat, accuracyM: 4 } });
  }
}

function closeSheet({ page }: AppPage): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

test('drawing a polygon', async ({ backend, launchProject }) => {
  const app = await launchProject(await createTrapOwner(backend));
  await openDrawingScreen(app, PACKHOUSE, ZOOM);
  await captureScreen(app, 'measure-empty');

  await app.getButton('Map layers').click();
  await chooseOption(app, 'Satellite');
  await closeSheet(app);
  await tapPositions(app, [NORTH_WEST, NORTH_EAST, SOUTH_EAST, SOUTH_WEST, NORTH_EAST]);
  await captureScreen(app, 'measure-polygon');

  await dragPosition(app, NORTH_EAST, [145.3486, -36.4205]);
  await captureScreen(app, 'measure-crossing-edges');

  await app.getButton('Undo').click();
  await app.getButton('Save shape').click();
  await captureScreen(app, 'measure-name');

  await closeSheet(app);
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.getButton('Close').click();
  await app.getButton(/^Resume drawing/).waitFor();
  await captureScreen(app, 'map-unfinished-drawing');
});

test('drawing a circle', async ({ backend, launchProject }) => {
  const app = await launchProject(await createTrapOwner(backend));
  await openDrawingScreen(app, PACKHOUSE, ZOOM);
  await chooseOption(app, 'Circle');
  await tapPositions(app, [PACKHOUSE]);
  await captureScreen(app, 'measure-circle');

  await chooseOption(app, 'Imperial');
  await captureScreen(app, 'measure-circle-imperial');

  await chooseOption(app, 'Metric');
  await typeRadius(app, '0');
  await captureScreen(app, 'measure-radius-error');
});

test('measuring as a Viewer without location', async ({ backend, launchProject }) => {
  const viewer = await addMember(await createTrapOwner(backend), {
    role: 'viewer',
  });
  const app = await launchProject(viewer, { locationPermission: 'blocked' });
  await openDrawingScreen(app, PACKHOUSE, ZOOM);
  await chooseOption(app, 'Assets');
  await tapPositions(app, [PACKHOUSE, VALLEY_ROAD]);
  await captureScreen(app, 'measure-assets-viewer');

  await chooseOption(app, 'Line');
  await app.getButton('Walk the line').click();
  await captureScreen(app, 'measure-walk-location-denied');
});

test('walking a boundary', async ({ backend, launchProject }) => {
  const app = await launchProject(await createTrapOwner(backend), { gps: null });
  await openDrawingScreen(app, PACKHOUSE, ZOOM);
  await app.getButton('Walk the boundary').click();
  await app.getButton('Start walking').click();

  await captureScreen(app, 'measure-walk-no-fix');

  await walkEllipse(app, range(40));
  await captureScreen(app, 'measure-walk');

  await walkEllipse(app, range(40, 56));
  await captureScreen(app, 'measure-walk-past-start');
});

test('saved shapes', async ({ backend, launchProject }) => {
  const { owner } = await createDemoTeam(backend);
  const app = await launchProject(owner);
  await app.navigate('Shapes');
  await app.getButton(/Outbreak zone/).waitFor();
  await captureScreen(app, 'shapes');

  await app.getButton(/Outbreak zone/).click();
  await captureScreen(app, 'shape-detail');

  await app.getText('Highest').scrollIntoViewIfNeeded();
  await captureScreen(app, 'shape-detail-assets');

  await app.getButton('See all').click();
  await captureScreen(app, 'shape-all-assets');

  await closeSheet(app);
  await app.getButton('More').click();
  await captureScreen(app, 'shape-menu');
});

test('a shape with a long name, edited and deleted', async ({ backend, launchProject }) => {
  const name = 'Northern boundary transect from the packhouse gate to the old irrigation channel';
  const shape = buildShape({
    name,
    kind: 'line',
    coords: [NORTH_WEST, NORTH_EAST, SOUTH_EAST],
    radiusM: null,
  });
  const owner = await createOwner(backend, { records: [shape] });
  const app = await launchProject(owner);
  await app.navigate('ShapeDetail', { shapeId: shape.id });
  await captureScreen(app, 'shape-detail-line');

  await app.getButton('Edit').click();
  await waitForDrawingMap(app);
  await captureScreen(app, 'measure-edit-line');

  await tapPositions(app, [PACKHOUSE]);
  await app.getButton('Close').click();
  await app.getButton('Resume').waitFor();
  await captureScreen(app, 'shape-detail-unsaved-edit');

  await saveAndSync(owner, [{ ...shape, deleted: true }]);
  await app.getHeading('This shape was deleted').waitFor();
  await app.navigate('Shapes');
  await captureScreen(app, 'shapes-empty');
});

test('searching many shapes', async ({ backend, launchProject }) => {
  const records = range(8).map((index) => buildShape({ name: `Zone ${index + 1}` }));
  const app = await launchProject(await createOwner(backend, { records }));
  await app.navigate('Shapes');
  await app.page.getByLabel('Search shapes').fill('Paddock');
  await app.getText('No shapes match').waitFor();
  await captureScreen(app, 'shapes-no-matches');
});
