import { minutesToMilliseconds } from 'date-fns';

import type { Asset } from '@/types/records';
import { createDemoTeam } from '@dev/demo/seedDemo';
import { buildAsset, buildField, buildSample, buildShape } from '@dev/testing/builders';
import {
  addMember,
  changeAccess,
  createOwner,
  saveAndSync,
  syncMember,
  type TestMember,
} from '@dev/testing/clients';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const AT_PACKHOUSE = { lat: -36.420312, lng: 145.350741, accuracyM: 3 };
const LONG_NAME =
  'Broken River monitoring bore beside the old packing shed, north-east corner 0012';

function getPackhouse({ project }: TestMember): Asset {
  const asset = project.records.findAssetByCode('T-014');
  if (!asset) throw new Error('The demo project has no asset with code T-014');
  return asset;
}

test('collecting a sample', async ({ backend, launchProject }) => {
  const { owner } = await createDemoTeam(backend);
  const app = await launchProject(owner);
  await app.navigate('AssetDetail', { assetId: getPackhouse(owner).id });
  await app.setDeviceState({ gps: AT_PACKHOUSE });
  await app.getButton('Add Sample').click();
  await app.page.getByRole('radio', { name: 'Good' }).click();
  await app.page.getByRole('radio', { name: 'No', exact: true }).click();
  await app.getField('Fly count').fill('7');
  await captureScreen(app, 'sample-form');

  await app.getButton('Add photo').click();
  await app.getButton('Take photo').click();
  await app.getButton('Save').click();
  await app.setDeviceState({ gps: { lat: -36.4206, lng: 145.3503, accuracyM: 3 } });
  await app.getButton('Add Sample').waitFor();
  await app.getText(/^Sample saved/).waitFor({ state: 'hidden' });
  await captureScreen(app, 'asset-detail');

  await app.getButton('More').click();
  await captureScreen(app, 'asset-menu');

  await app.getButton('Close').click();
  await app.getButton(/^7 flies.*Today/).click();
  await captureScreen(app, 'sample-detail');

  await app.getButton('More').click();
  await app.getButton('Move to another asset').click();
  await captureScreen(app, 'sample-move');

  await app.getButton('Close').click();
  await app.setDeviceState({ isAirplaneMode: true });
  await app.getButton('Edit').click();
  await app.getButton('Increase Fly count').click();
  await captureScreen(app, 'sample-form-edit');

  await app.getButton('Save').click();
  await app.getButton(/Open asset/).click();
  await captureScreen(app, 'asset-detail-offline');

  await app.navigate('SampleForm', { assetId: getPackhouse(owner).id, isFromScan: true });
  await captureScreen(app, 'sample-form-after-scan');
});

test('sample form warnings', async ({ backend, launchProject }) => {
  const asset = buildAsset({ name: LONG_NAME, code: 'BORE-0012' });
  const fields = [
    buildField({ label: 'Water temperature', unit: '°C', required: true }),
    buildField({ label: 'Gauge offset', unit: 'mm', isInteger: true, sortIndex: 1 }),
    buildField({ label: 'Flowing', type: 'boolean', required: true, sortIndex: 2 }),
  ];
  const records = [asset, buildSample({ assetId: asset.id, takenAt: Date.now() })];
  const owner = await createOwner(backend, { fields, records });
  const editor = await addMember(owner);
  const app = await launchProject(editor, { gps: null });
  await app.navigate('SampleForm', { assetId: asset.id });
  await app.getField('Water temperature').fill('1,500');
  await app.getField('Gauge offset').fill('-1250');
  await app.getButton('Save').click();
  await captureScreen(app, 'sample-form-errors');

  await app.setDeviceState({
    gps: { lat: -36.423, lng: 145.3507, accuracyM: 18 },
    gpsClockOffsetMs: minutesToMilliseconds(12),
  });
  await app.getText(/12 minutes slow/).waitFor();
  await app.getField('Water temperature').fill('-1.5');
  await app.page.getByRole('radio', { name: 'Yes' }).click();
  await app.getButton('Save').click();
  await captureScreen(app, 'sample-form-far-dialog');

  await app.getButton('Go back').click();
  await changeAccess(owner, editor, { role: 'viewer' });
  await app.getText('Your access has changed.').waitFor();
  await captureScreen(app, 'sample-form-role-lost');

  await app.getButton('Close').click();
  await app.navigate('AssetDetail', { assetId: asset.id });
  await app.getButton('Review').waitFor();
  await captureScreen(app, 'asset-detail-viewer');

  await changeAccess(owner, editor, { role: 'editor' });
  await app.setDeviceState({ gps: AT_PACKHOUSE, gpsClockOffsetMs: 0 });
  await app.getButton('Add Sample').click();
  await app.getText('Draft restored.').waitFor();
  await captureScreen(app, 'sample-form-draft');
});

test('asset form', async ({ backend, launchProject }) => {
  const records = [buildAsset({ name: 'Cherry Lane 3', code: 'T-130' })];
  const app = await launchProject(await createOwner(backend, { records }));
  await app.navigate('AssetForm', { code: 'T-131' });
  await app.getText('Follows you until you save').waitFor();
  await captureScreen(app, 'asset-form');

  await app.getButton('Pick on the map').click();
  await captureScreen(app, 'asset-form-map-pin');

  await app.getButton('Use this position').click();
  await app.getButton('Improve accuracy').click();
  await captureScreen(app, 'asset-form-averaging');

  await app.getButton('Use this position').click();
  await app.getButton('Save').click();
  await app.getText('No samples yet').waitFor();
  await captureScreen(app, 'asset-detail-empty');
});

test('asset form without location', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend, { records: [buildAsset({ code: 'T-014' })] });
  const app = await launchProject(owner, { locationPermission: 'blocked' });
  await app.navigate('AssetForm', { code: 't-014' });
  await app.page.getByRole('radio', { name: 'Own colour' }).click();
  await app.getButton('Save').click();
  await captureScreen(app, 'asset-form-errors');

  await app.getButton('Type the position').click();
  await app.getField('Latitude').fill('96.4');
  await app.getField('Longitude').fill('145.35');
  await app.getButton('Use this position').click();
  await captureScreen(app, 'asset-form-coordinates');
});

test('history and deleted records', async ({ backend, launchProject }) => {
  const count = buildField({ label: 'Fly count', unit: 'flies' });
  const asset = buildAsset({ name: 'Packhouse', code: 'T-014' });
  const otherAsset = buildAsset({ name: 'Weir north' });
  const sample = buildSample({ assetId: asset.id, values: { [count.id]: 70 } });
  const owner = await createOwner(backend, {
    fields: [count],
    records: [asset, otherAsset, sample],
  });
  const editor = await addMember(owner);
  const renamedAsset = { ...asset, name: 'Packhouse east', notes: 'Third row from the gate.' };
  await saveAndSync(editor, [renamedAsset]);
  await syncMember(owner);
  await saveAndSync(owner, [{ ...renamedAsset, color: '#D7362B', lat: -36.42035 }]);
  const app = await launchProject(owner);
  await app.navigate('History', { recordId: asset.id });
  await app.getText('Created by Maya Okafor').waitFor();
  await captureScreen(app, 'history');

  await app.navigate('RecentlyDeleted');
  await captureScreen(app, 'recently-deleted-empty');

  const deletedRecords = [otherAsset, sample, buildShape()].map((record) => ({
    ...record,
    deleted: true,
  }));
  await saveAndSync(editor, deletedRecords);
  await app.getButton('Restore Weir north').waitFor();
  await captureScreen(app, 'recently-deleted');

  await app.navigate('AssetDetail', { assetId: otherAsset.id });
  await captureScreen(app, 'asset-deleted');
});
