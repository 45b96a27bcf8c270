import { buildAsset, buildSample } from '@dev/testing/builders';
import { addMember, changeAccess, createOwner, syncMember } from '@dev/testing/clients';

import { getLoadedThumbnails, saveRecords, showTag, takePhoto } from './support/capture';
import { expect, test } from './support/fixtures';

test('acceptance 4: scanning t-014 opens the asset with the code T-014', async ({
  backend,
  launchProject,
}) => {
  const records = [buildAsset({ name: 'Packhouse east', code: 'T-014' })];
  const app = await launchProject(await createOwner(backend, { records }));
  await app.openTab('Scan');

  await showTag(app, 't-014');

  await expect(app.getHeading('Packhouse east')).toBeVisible();
});

test('acceptance 6: an asset and a photo added offline reach a teammate', async ({
  backend,
  launchProject,
}) => {
  const owner = await createOwner(backend);
  const editorApp = await launchProject(await addMember(owner));
  await editorApp.setDeviceState({ isAirplaneMode: true });
  await editorApp.navigate('AssetForm', { position: [145.35, -36.42], code: 'T-131' });
  await editorApp.getField('Name').fill('Cherry Lane 4');
  await takePhoto(editorApp);
  await editorApp.getButton('Save').click();
  await editorApp.getHeading('Cherry Lane 4').waitFor();
  await editorApp.getButton('Back').click();
  await expect(editorApp.getButton('Unsynced: 1')).toBeVisible();

  await editorApp.setDeviceState({ isAirplaneMode: false });

  await expect(editorApp.getButton('Synced')).toBeVisible();
  const ownerApp = await launchProject(owner);
  await ownerApp.openTab('Scan');
  await showTag(ownerApp, 'T-131');
  await expect(ownerApp.getHeading('Cherry Lane 4')).toBeVisible();
  await expect(getLoadedThumbnails(ownerApp)).toHaveCount(1);
});

test('photos that two devices add to one asset offline both remain', async ({
  backend,
  launchProject,
}) => {
  const asset = buildAsset();
  const owner = await createOwner(backend, { records: [asset] });
  const apps = [await launchProject(await addMember(owner)), await launchProject(owner)];
  for (const app of apps) {
    await app.setDeviceState({ isAirplaneMode: true });
    await app.navigate('AssetDetail', { assetId: asset.id });
    await takePhoto(app);
  }

  for (const app of apps) await app.setDeviceState({ isAirplaneMode: false });

  for (const app of apps) await expect(getLoadedThumbnails(app)).toHaveCount(2);
});

test('two devices that create the same code offline lose no asset and no sample', async ({
  backend,
  launchProject,
}) => {
  const owner = await createOwner(backend);
  const secondApp = await launchProject(await addMember(owner));
  const firstApp = await launchProject(owner);
  for (const [name, app] of Object.entries({ 'Weir north': firstApp, 'River bend': secondApp })) {
    const asset = buildAsset({ name, code: 'T-131' });
    await app.setDeviceState({ isAirplaneMode: true });
    await saveRecords(app, owner.project.id, [asset, buildSample({ assetId: asset.id })]);
  }

  await firstApp.setDeviceState({ isAirplaneMode: false });
  await firstApp.getButton('Synced').waitFor();
  await secondApp.setDeviceState({ isAirplaneMode: false });

  await secondApp.getButton('Check sync').click();
  await expect(secondApp.getText('Code already used by Weir north')).toBeVisible();
  await syncMember(owner);
  expect(owner.project.records.getAssets()).toHaveLength(2);
  expect(owner.project.records.getSamples()).toHaveLength(2);
});

test('work queued by a demoted Editor is rejected, shown, and retried when access returns', async ({
  backend,
  launchProject,
}) => {
  const asset = buildAsset({ name: 'Packhouse east' });
  const owner = await createOwner(backend, { records: [asset] });
  const editor = await addMember(owner);
  const app = await launchProject(editor);
  await app.setDeviceState({ isAirplaneMode: true });
  await saveRecords(app, owner.project.id, [buildSample({ assetId: asset.id })]);
  await changeAccess(owner, editor, { role: 'viewer' });
  await app.setDeviceState({ isAirplaneMode: false });
  await app.getButton('Check sync').click();
  await expect(app.getButton(/Sample · Packhouse east/)).toContainText('Refused');

  await changeAccess(owner, editor, { role: 'editor' });
  await app.getButton('Retry all').click();

  await expect(app.getHeading('Everything is synced')).toBeVisible();
  await syncMember(owner);
  expect(owner.project.records.getSamples()).toHaveLength(1);
});
