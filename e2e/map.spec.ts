import { toLngLat } from '@/services/geo/coordinates';
import type { LngLat } from '@/types/geo';
import palettes from '@dev/browser/map/base-map-palettes.json';
import { MISSING_TILES_ID } from '@dev/browser/map/missingTiles';
import { buildAsset, buildField, buildSample, buildShape } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync } from '@dev/testing/clients';

import type { AppPage } from './support/AppPage';
import { expect, LIVE_TIMEOUT, test } from './support/fixtures';
import { getVisibleMap, jumpTo, listSourceFeatures, tapPosition } from './support/map';

const VALLEY_CENTER: LngLat = [145.35, -36.42];
const INSIDE_AREA: LngLat = [145.354, -36.423];
const OUTSIDE_AREA: LngLat = [145.38, -36.42];

async function listMarkerProperties(app: AppPage): Promise<unknown[]> {
  return (await listSourceFeatures(app, 'assets')).map(({ properties }) => properties);
}

/** The ids of the sources that have something on screen. */
async function listDrawnSources(app: AppPage): Promise<string[]> {
  return (await getVisibleMap(app)).evaluate((map) => [
    ...new Set(map.queryRenderedFeatures().map(({ source }) => source)),
  ]);
}

async function getPaintProperty(app: AppPage, layerId: string, name: string): Promise<unknown> {
  return (await getVisibleMap(app)).evaluate(
    (map, property) => map.getPaintProperty(property.layerId, property.name),
    { layerId, name },
  );
}

async function startValleyDownload(app: AppPage): Promise<void> {
  await jumpTo(app, VALLEY_CENTER, 13);
  await app.getButton('Download area').click();
  await app.getButton('Download Street map').click();
}

async function downloadValleyAndGoOffline(app: AppPage): Promise<void> {
  await startValleyDownload(app);
  await app.getText(/^Ready/).waitFor();
  await app.getButton('Back').click();
  await app.setDeviceState({ isAirplaneMode: true });
}

test('acceptance 2: an Editor’s new asset appears on the Owner’s map within 5 s', async ({
  backend,
  launchProject,
}) => {
  const owner = await createOwner(backend);
  const editorApp = await launchProject(await addMember(owner));
  const ownerApp = await launchProject(owner);
  await getVisibleMap(ownerApp);

  await editorApp.getButton('Add asset').click();
  await editorApp.getField('Name').fill('Weir north');
  await editorApp.getButton('Save').click();

  await expect.poll(() => listDrawnSources(ownerApp), LIVE_TIMEOUT).toContain('assets');
});

test('acceptance 10: a new default colour changes only markers without their own', async ({
  backend,
  launchProject,
}) => {
  const records = [buildAsset({ code: 'A' }), buildAsset({ code: 'B', color: '#D7362B' })];
  const app = await launchProject(await createOwner(backend, { records }));

  await app.openTab('Project');
  await app.getButton(/^Project Settings/).click();
  await app.page.getByRole('radio', { name: 'Blue' }).click();
  await app.getButton('Save changes').click();
  await app.openTab('Map');

  await expect
    .poll(() => listMarkerProperties(app))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ code: 'A', color: '#1F5FD6' }),
        expect.objectContaining({ code: 'B', color: '#D7362B' }),
      ]),
    );
});

test('acceptance 11: offline, a pan within a downloaded area shows no blank tiles', async ({
  backend,
  launchProject,
}) => {
  const app = await launchProject(await createOwner(backend), { gps: null });
  await downloadValleyAndGoOffline(app);

  await jumpTo(app, INSIDE_AREA, 15);

  await expect.poll(() => listDrawnSources(app)).toEqual(['valley']);
});

test('offline, tiles outside a downloaded area are blank', async ({ backend, launchProject }) => {
  const app = await launchProject(await createOwner(backend), { gps: null });
  await downloadValleyAndGoOffline(app);

  await jumpTo(app, OUTSIDE_AREA, 15);

  await expect.poll(() => listDrawnSources(app)).toContain(MISSING_TILES_ID);
});

test('acceptance 12: dark mode darkens the screens and the map style', async ({
  backend,
  launchProject,
}) => {
  const app = await launchProject(await createOwner(backend, { records: [buildAsset()] }));

  await app.navigate('Settings');
  await app.page.getByRole('radio', { name: 'Dark' }).click();
  await app.getButton('Back').click();

  await expect(app.getButton('Turn the map to north')).toHaveCSS(
    'background-color',
    'rgb(13, 37, 49)',
  );
  expect(await getPaintProperty(app, 'valley-land', 'background-color')).toBe(palettes.dark.land);
  await app.openTab('Project');
  await expect(app.getText('Offline Areas')).toHaveCSS('color', 'rgb(237, 244, 246)');
});

test('a teammate’s sample changes the open heatmap within 5 s', async ({
  backend,
  launchProject,
}) => {
  const field = buildField({ unit: 'flies' });
  const asset = buildAsset();
  const owner = await createOwner(backend, { records: [field, asset] });
  const editor = await addMember(owner);
  const app = await launchProject(owner);
  await app.getButton('Show heatmap').click();
  await app.getText(/No samples here/).waitFor();

  await saveAndSync(editor, [buildSample({ assetId: asset.id, values: { [field.id]: 31 } })]);

  await expect(app.page.getByRole('img', { name: 'Legend: 0 to 31 flies' })).toBeVisible(
    LIVE_TIMEOUT,
  );
  expect(await listSourceFeatures(app, 'heatmap')).toMatchObject([{ properties: { value: 31 } }]);
});

test('a tap on a marker inside a shape opens the asset', async ({ backend, launchProject }) => {
  const asset = buildAsset({ name: 'Weir north' });
  const app = await launchProject(await createOwner(backend, { records: [asset, buildShape()] }));

  await tapPosition(app, toLngLat(asset));

  await expect(app.getHeading('Weir north')).toBeVisible();
});

test('a tap inside a shape opens it', async ({ backend, launchProject }) => {
  const shape = buildShape({ name: 'Outbreak zone', coords: [VALLEY_CENTER] });
  const app = await launchProject(await createOwner(backend, { records: [shape] }));

  await tapPosition(app, VALLEY_CENTER);

  await expect(app.getHeading('Outbreak zone')).toBeVisible();
});

test('dragging the slider changes the zoom range', async ({ backend, launchProject }) => {
  const app = await launchProject(await createOwner(backend));
  await app.getButton('Download area').click();
  await app.page.getByRole('slider', { name: 'Closest zoom' }).hover();

  await app.page.mouse.down();
  await app.page.mouse.move(389, 700, { steps: 20 });
  await app.page.mouse.up();

  await expect(app.getText('Zoom 8 to 18 · single trees')).toBeVisible();
});
