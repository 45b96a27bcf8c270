import { createDemoTeam } from '@dev/demo/seedDemo';
import { buildAsset, buildPhoto } from '@dev/testing/builders';
import { addMember, createOwner } from '@dev/testing/clients';

import { getLoadedThumbnails, showTag } from '../support/capture';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('scanner', async ({ backend, launchProject }) => {
  const { editor } = await createDemoTeam(backend);
  const app = await launchProject(editor, { cameraPermission: 'undetermined' });
  await app.openTab('Scan');
  await app.getButton('Continue').waitFor();
  await captureScreen(app, 'scanner-permission');

  await app.getButton('Continue').click();
  await captureScreen(app, 'scanner');

  await showTag(app, 'T-131');
  await app.getButton('Create asset with this code').waitFor();
  await captureScreen(app, 'scanner-unknown-code');

  await app.setDeviceState({ visibleTag: null });
  await app.getField('Type a code').fill('T-01');
  await captureScreen(app, 'scanner-suggestions');
});

test('scanner of a limited member without camera access', async ({ backend, launchProject }) => {
  const editor = await addMember(await createOwner(backend), { assetScope: 'assigned' });
  const app = await launchProject(editor, { cameraPermission: 'blocked' });
  await app.openTab('Scan');
  await app.getButton('Open settings').waitFor();
  await captureScreen(app, 'scanner-camera-denied');

  await app.getField('Type a code').fill('T-131');
  await captureScreen(app, 'scanner-limited-view');
});

test('photos', async ({ backend, launchProject }) => {
  const asset = buildAsset({ code: 'T-014' });
  const records = [asset, buildPhoto({ assetId: asset.id })];
  const app = await launchProject(await createOwner(backend, { records }));
  await app.navigate('AssetDetail', { assetId: asset.id });
  await app.getButton('Photo 1, Not uploaded yet').click();
  await captureScreen(app, 'photo-viewer-not-uploaded');

  await app.getButton('Close').click();
  await app.setDeviceState({ isAirplaneMode: true });
  await app.getButton('Add Photo').click();
  await captureScreen(app, 'photo-capture');

  await app.getButton('Choose from library').click();
  await expect(getLoadedThumbnails(app)).toHaveCount(2);
  await captureScreen(app, 'photo-strip-offline');

  await app.getButton(/^Photo 2/).click();
  await app.page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen(app, 'photo-viewer');

  await app.page.mouse.dblclick(195, 400, { delay: 30 });
  await captureScreen(app, 'photo-viewer-zoomed');
});

test('photos in a form', async ({ backend, launchProject }) => {
  const app = await launchProject(await createOwner(backend));
  await app.navigate('AssetForm', {});
  await app.getButton(/^Scan/).click();
  await captureScreen(app, 'scan-code-sheet');

  await showTag(app, 'T-131');
  await app.getButton('Add photo').click();
  await app.getButton('Choose from library').click();
  await app.getButton('Photo 2').scrollIntoViewIfNeeded();
  await captureScreen(app, 'photo-drafts');

  await app.getButton('Photo 2').click();
  await captureScreen(app, 'photo-draft-preview');
});
