import { writeFile } from 'node:fs/promises';

import type { LngLat } from '@/types/geo';
import { createDemoTeam } from '@dev/demo/seedDemo';
import { buildAsset } from '@dev/testing/builders';
import { addUnapprovedMember, createOwner } from '@dev/testing/clients';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getVisibleMap, jumpTo, tapPosition } from '../support/map';

const PACKHOUSE: LngLat = [145.3507, -36.4203];
const LONG_NAME =
  'North-eastern boundary shelterbelt beside the old packhouse irrigation pump shed';

test('map and layers', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).owner);
  await getVisibleMap(app);
  await captureScreen(app, 'map-fitted');

  await jumpTo(app, [145.3507, -36.4194], 15.2);
  await captureScreen(app, 'map-close');

  await app.getButton('Map layers').click();
  await app.page.getByRole('radio', { name: 'Terrain' }).click();
  await app.page.getByRole('radio', { name: 'Not in 7 days' }).click();
  await captureScreen(app, 'map-layers');

  await app.getButton('Close').click();
  await captureScreen(app, 'map-round');
});

test('heatmap', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).owner);
  await app.getButton('Show heatmap').click();
  await app.getButton(/^Heatmap dates/).waitFor();
  await captureScreen(app, 'map-heatmap');

  await app.getButton('Export heatmap').click();
  await app.getButton('Share PNG').waitFor();
  await app.getButton(/^Heatmap dates/).click();
  await app.page.getByRole('radio', { name: 'Last 7 days' }).click();
  await captureScreen(app, 'heatmap-export');

  await app.getButton('Share PNG').click();
  await expect.poll(async () => (await app.getDeviceState()).sharedFiles).toHaveLength(1);
  const [image] = (await app.getDeviceState()).sharedFiles;
  await writeFile('screenshots/heatmap-shared.png', image?.base64 ?? '', 'base64');
});

test('offline areas', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).owner);
  await app.navigate('OfflineAreas');
  await captureScreen(app, 'offline-areas-empty');

  await app.getButton('Download an area').click();
  await app.getButton('Base layer').click();
  await app.page.getByRole('radio', { name: 'Satellite' }).click();
  await app.getButton('Close').click();
  await captureScreen(app, 'download-area');

  await app.getField('Name').fill('Valley orchards');
  await app.getButton('Download Satellite map').click();
  await app.getButton('Show on map: Valley orchards').click();
  await getVisibleMap(app);
  await captureScreen(app, 'offline-area-map');

  await app.getButton('Back').click();
  await app.getButton('Download an area').click();
  await getVisibleMap(app);
  await app.getField('Name').fill(LONG_NAME);
  await app.setDeviceState({ isMapTokenRejected: true });
  await app.getButton('Download Satellite map').click();
  await app.getButton('Retry').waitFor();

  await app.setDeviceState({ isMapTokenRejected: false });
  await app.getButton('Download an area').click();
  await jumpTo(app, PACKHOUSE, 8.2);
  await app.getText(/over 6,000 tiles/).waitFor();
  await captureScreen(app, 'download-area-too-large');

  await jumpTo(app, PACKHOUSE, 11);
  await app.getButton('Download Satellite map').click();
  await app.getText(/^\d+% · /).waitFor();
  await app.setDeviceState({ isAirplaneMode: true });
  await captureScreen(app, 'offline-areas');

  await app.getButton('Back').click();
  await app.getButton('Map layers').click();
  await app.page.getByRole('radio', { name: 'Street' }).click();
  await app.getButton('Close').click();
  await captureScreen(app, 'map-offline-fallback');
});

test('navigate', async ({ backend, launchProject }) => {
  const { owner } = await createDemoTeam(backend);
  const app = await launchProject(owner, { gps: { lng: 145.3478, lat: -36.4229, accuracyM: 3 } });
  await app.navigate('Navigate', {
    assetId: owner.project.records.findAssetByCode('T-014')?.id ?? '',
  });
  await app.getText('Head north-east').waitFor();
  await captureScreen(app, 'navigate');

  await app.setDeviceState({ gps: { lng: 145.35065, lat: -36.42035, accuracyM: 4 } });
  await captureScreen(app, 'navigate-arrived');

  await app.setDeviceState({ locationPermission: 'blocked', isForeground: false });
  await app.setDeviceState({ isForeground: true });
  await captureScreen(app, 'navigate-denied');
});

test('map of an empty project', async ({ backend, launchProject }) => {
  const app = await launchProject(await createOwner(backend), {
    locationPermission: 'undetermined',
  });
  await app.getText('No assets yet').waitFor();
  await captureScreen(app, 'map-location-prompt');

  await app.getButton('Turn on').click();
  await app.getText('Your position').waitFor();
  await captureScreen(app, 'map-empty');
});

test('map of 5,000 assets', async ({ backend, launchProject }) => {
  const gridAssets = Array.from({ length: 4_998 }, (_item, index) =>
    buildAsset({ lng: 145.33 + (index % 60) * 0.0007, lat: -36.445 + (index / 60) * 0.0006 }),
  );
  const overlappingAssets = [
    buildAsset({ code: 'T-014' }),
    buildAsset({ name: LONG_NAME, code: 'T-015', color: '#D7362B' }),
  ];
  const owner = await createOwner(backend, { records: [...gridAssets, ...overlappingAssets] });
  const app = await launchProject(owner);
  await getVisibleMap(app);
  await captureScreen(app, 'map-clusters');

  await jumpTo(app, PACKHOUSE, 17);
  await tapPosition(app, PACKHOUSE);
  await app.getHeading(/assets here/).waitFor();
  await captureScreen(app, 'map-choice');
});

test('map with every warning', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend, { records: [buildAsset()] });
  await addUnapprovedMember(owner);
  const app = await launchProject(owner, {
    isMapTokenRejected: true,
    locationPermission: 'blocked',
  });
  await app
    .getText(/No base map/)
    .first()
    .waitFor();
  await captureScreen(app, 'map-warnings');
});
