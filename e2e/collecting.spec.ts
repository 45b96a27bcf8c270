import { range } from 'es-toolkit';

import { encryptRecord } from '@/services/crypto/envelopes';
import { buildAsset, buildField } from '@dev/testing/builders';
import { addMember, createOwner, syncMember, type TestMember } from '@dev/testing/clients';

import { expect, LIVE_TIMEOUT, test } from './support/fixtures';

const GPS = { lat: -36.420312, lng: 145.350741, accuracyM: 4 };

function buildTrapProject() {
  const asset = buildAsset({ code: 'T-014' });
  const count = buildField({ required: true, isInteger: true, min: 0 });
  return { asset, count, records: [count, asset] };
}

async function fetchSamples(member: TestMember) {
  await syncMember(member);
  return member.project.records.getSamples();
}

test('acceptance 3: a Viewer sees no Edit, Add Sample or Delete', async ({
  backend,
  launchProject,
}) => {
  const { asset, records } = buildTrapProject();
  const app = await launchProject(
    await addMember(await createOwner(backend, { records }), { role: 'viewer' }),
  );

  await app.navigate('AssetDetail', { assetId: asset.id });

  await expect(app.getButton('Navigate')).toBeVisible();
  await expect(app.getButton(/^(Edit|Add Sample|Add Photo)$/)).toHaveCount(0);
  await app.getButton('More').click();
  await expect(app.getButton('History')).toBeVisible();
  await expect(app.getButton('Delete')).toHaveCount(0);
});

test('acceptance 3: the server rejects a write by a Viewer', async ({ backend }) => {
  const { asset, records } = buildTrapProject();
  const { project, user } = await addMember(await createOwner(backend, { records }), {
    role: 'viewer',
  });
  const renamedAsset = { ...asset, name: 'Renamed', updatedAt: Date.now() };
  const write = await encryptRecord(project.getKeyring(), renamedAsset, 'update');

  const request = user.api.pushWrites(project.id, [write]);

  await expect(request).rejects.toMatchObject({ code: 'forbidden' });
});

test('acceptance 5: a sample has the current time, the GPS position and its value', async ({
  backend,
  launchProject,
}) => {
  const { asset, count, records } = buildTrapProject();
  const owner = await createOwner(backend, { records });
  const app = await launchProject(owner, { gps: GPS });
  await app.navigate('SampleForm', { assetId: asset.id });
  await app.getField('Count').fill('7');
  const beforeSaveMs = Date.now();

  await app.getButton('Save').click();

  await expect
    .poll(() => fetchSamples(owner))
    .toMatchObject([{ ...GPS, values: { [count.id]: 7 } }]);
  const [sample] = owner.project.records.getSamples();
  expect(sample?.takenAt).toBeGreaterThanOrEqual(beforeSaveMs);
  expect(sample?.takenAt).toBeLessThanOrEqual(Date.now());
});

test('acceptance 5: a sample appears in Tables and Charts without waiting for the server', async ({
  backend,
  launchProject,
}) => {
  const { asset, records } = buildTrapProject();
  const app = await launchProject(await createOwner(backend, { records }), { gps: GPS });
  await app.setDeviceState({ isAirplaneMode: true });
  await app.navigate('SampleForm', { assetId: asset.id });
  await app.getField('Count').fill('7');

  await app.getButton('Save').click();

  await app.getButton('Back').click();
  await app.openTab('Tables');
  await app.page.getByRole('radio', { name: /^Samples/ }).click();
  await expect(app.getButton(/Count: 7/)).toBeVisible();
  await app.openTab('Charts');
  await expect(app.page.getByRole('group', { name: 'Total: 7' })).toBeVisible();
});

test('an asset and a sample added offline survive a restart and reach the Owner within 5 s', async ({
  backend,
  launchProject,
}) => {
  const owner = await createOwner(backend, { records: [buildField(), buildAsset()] });
  const editorApp = await launchProject(await addMember(owner));
  const ownerApp = await launchProject(owner);
  await ownerApp.openTab('Tables');
  await ownerApp.page.getByRole('radio', { name: /^Samples/ }).click();

  await editorApp.setDeviceState({ isAirplaneMode: true });
  await editorApp.navigate('AssetForm', {});
  await editorApp.getField('Name').fill('Weir north');
  await editorApp.getButton('Save').click();
  await editorApp.getButton('Add Sample').click();
  await editorApp.getField('Count').fill('7');
  await editorApp.getButton('Save').click();
  await editorApp.getButton(/Count: 7.*Unsynced/).waitFor();
  await editorApp.restartApp();
  await editorApp.setDeviceState({ isAirplaneMode: false });

  await expect(ownerApp.getButton(/Weir north.*Count: 7/)).toBeVisible(LIVE_TIMEOUT);
});

test('a draft with a photo survives a restart', async ({ backend, launchProject }) => {
  const { asset, records } = buildTrapProject();
  const owner = await createOwner(backend, { records });
  const app = await launchProject(owner);
  await app.navigate('SampleForm', { assetId: asset.id });
  await app.getField('Count').fill('7');
  await app.getButton('Add photo').click();
  await app.getButton('Take photo').click();
  const thumbnail = app.getButton(/^Photo 1/).locator('img');
  await thumbnail.waitFor();

  await app.restartApp();
  await app.openProject(owner.project.id);
  await app.getButton('Continue').click();

  await expect(app.getField('Count')).toHaveValue('7');
  await expect(thumbnail).toBeVisible();
});

test('20 scans in a row take 2 taps each', async ({ backend, launchProject }) => {
  const { count } = buildTrapProject();
  const assets = range(20).map((index) => buildAsset({ code: `T-${index}` }));
  const owner = await createOwner(backend, { records: [count, ...assets] });
  const app = await launchProject(owner, { gps: GPS });
  await app.openTab('Scan');
  await app.page.getByRole('radio', { name: 'Add sample' }).click();
  await expect(app.page.getByRole('radio', { name: 'Add sample' })).toBeChecked();

  for (const index of assets.keys()) {
    await app.setDeviceState({ visibleTag: { text: `T-${index}`, isInsideFrame: true } });
    await expect(app.getField('Count')).toBeFocused();
    await app.page.keyboard.press(String(index % 10));
    await app.getButton('Save & scan next').click();
    await app.getHeading('Scan a tag').waitFor();
  }

  await expect.poll(() => fetchSamples(owner)).toHaveLength(20);
  const counts = assets.map(
    ({ id }) => owner.project.records.getAssetSamples(id)[0]?.values[count.id],
  );
  expect(counts).toEqual([...range(10), ...range(10)]);
});
