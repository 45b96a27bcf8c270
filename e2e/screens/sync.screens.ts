import { range } from 'es-toolkit';

import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import {
  addMember,
  changeAccess,
  createOwner,
  removeMember,
  saveAndSync,
} from '@dev/testing/clients';

import { getLoadedThumbnails, saveRecords, takePhoto } from '../support/capture';
import { captureScreen } from '../support/captureScreen';
import { openDrawingScreen, tapPositions } from '../support/drawing';
import { test } from '../support/fixtures';

const LONG_NAME =
  'Lower orchard block beside the irrigation channel, third row from the north gate';

function buildTrapRecords() {
  const field = buildField({ label: 'Fly count', unit: 'flies' });
  const asset = buildAsset({ name: 'Packhouse east', code: 'T-014' });
  return { field, asset, sample: buildSample({ assetId: asset.id, values: { [field.id]: 7 } }) };
}

test('sync', async ({ backend, launchProject }) => {
  const { field, asset, sample } = buildTrapRecords();
  const owner = await createOwner(backend, { records: [field, asset] });
  const app = await launchProject(owner);
  await app.navigate('Sync');
  await captureScreen(app, 'sync-all-synced');

  await app.page.route('**/photos', (route) => route.abort());
  await saveRecords(app, owner.project.id, [buildAsset({ name: 'River bend', code: 'T-014' })]);
  await app.navigate('AssetDetail', { assetId: asset.id });
  await takePhoto(app);
  await app.getButton('Photo 1, Upload failed').click();
  await captureScreen(app, 'photo-viewer-upload-failed');

  await app.setDeviceState({ isAirplaneMode: true });
  await saveRecords(app, owner.project.id, [sample, buildAsset({ name: 'Cherry Lane 4' })]);
  await app.navigate('Sync');
  await captureScreen(app, 'sync-offline');
});

test('sync of 5,000 writes with the server unreachable', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const app = await launchProject(owner);
  await app.navigate('Sync');
  await app.page.route('**/writes', (route) => route.abort());
  await saveRecords(
    app,
    owner.project.id,
    range(5_000).map((index) => buildAsset({ name: `Trap ${index + 1}` })),
  );
  await app.getText('Could not sync.').first().waitFor();
  await captureScreen(app, 'sync-server-error');
});

test('drafts after a restart', async ({ backend, launchProject }) => {
  const { field, asset } = buildTrapRecords();
  const owner = await createOwner(backend, { records: [field, asset] });
  const editor = await addMember(owner);
  const app = await launchProject(editor);
  await app.navigate('SampleForm', { assetId: asset.id });
  await app.getField('Fly count').fill('7');
  await app.getButton('Add photo').click();
  await app.getButton('Take photo').click();
  await getLoadedThumbnails(app).waitFor();
  await app.restartApp();
  await app.openProject(owner.project.id);
  await app.getButton('Continue').waitFor();
  await captureScreen(app, 'map-unsaved-draft');

  await app.navigate('Sync');
  await app.getButton(/^New sample/).click();
  await captureScreen(app, 'sync-draft');

  await app.getButton('Close').click();
  await app.page.route('**/photos', (route) => route.abort());
  await app.navigate('AssetDetail', { assetId: asset.id });
  await Promise.all([app.page.waitForRequest('**/photos'), takePhoto(app)]);
  await changeAccess(owner, editor, { role: 'viewer' });
  await app.getButton('Review').click();
  await captureScreen(app, 'sync-draft-and-rejected-image');

  await app.getButton(/^Photo · /).click();
  await captureScreen(app, 'sync-rejected-image');
});

test('unfinished drawing', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const editor = await addMember(owner);
  const app = await launchProject(editor);
  await openDrawingScreen(app, [145.35, -36.42], 15);
  await tapPositions(app, [
    [145.349, -36.42],
    [145.351, -36.42],
    [145.35, -36.419],
  ]);
  await app.getButton('Close').click();
  await app.navigate('Sync');
  await app.getButton(/^Drawing/).click();
  await app.getText('kept for next time').waitFor({ state: 'hidden' });
  await captureScreen(app, 'sync-drawing');

  await app.getButton('Close').click();
  await removeMember(owner, editor);
  await app.getText('You no longer have access').waitFor();
  await captureScreen(app, 'sync-drawing-access-lost');
});

test('sync notice', async ({ backend, launchProject }) => {
  const { field, asset, sample } = buildTrapRecords();
  const owner = await createOwner(backend, { records: [field, asset] });
  const app = await launchProject(await addMember(owner));
  await app.setDeviceState({ isAirplaneMode: true });
  await saveRecords(app, owner.project.id, [sample]);
  await saveAndSync(owner, [{ ...asset, deleted: true }]);
  await app.setDeviceState({ isAirplaneMode: false });
  await app.getButton('Check sync').click();
  await app.getButton(/^Sample/).click();
  await captureScreen(app, 'sync-notice');
});

test('sync after a demotion and a removal', async ({ backend, launchProject }) => {
  const { field, asset, sample } = buildTrapRecords();
  const owner = await createOwner(backend, { records: [field, asset] });
  const editor = await addMember(owner);
  const app = await launchProject(editor);
  await app.setDeviceState({ isAirplaneMode: true });
  await saveRecords(app, owner.project.id, [
    sample,
    buildAsset({ name: LONG_NAME, code: 'T-131' }),
  ]);
  await changeAccess(owner, editor, { role: 'viewer' });
  await app.setDeviceState({ isAirplaneMode: false });
  await app.getButton('Check sync').click();
  await app.getText('You are now a Viewer.').waitFor();
  await captureScreen(app, 'sync-demoted');

  await removeMember(owner, editor);
  await app.getText('You no longer have access').waitFor();
  await captureScreen(app, 'sync-access-lost');

  await app.getButton(/^New asset/).click();
  await captureScreen(app, 'sync-rejected-write');
});

test('corrupt outbox', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend, { records: [buildAsset()] });
  const app = await launchProject(owner);
  await app.page.evaluate(async (projectId) => {
    const { user } = (await window.quadratDev.services).auth.state.getState();
    user?.projects.getProject(projectId).outbox.wasCorrupt.setState(true);
  }, owner.project.id);
  await captureScreen(app, 'map-corrupt-outbox');
});
