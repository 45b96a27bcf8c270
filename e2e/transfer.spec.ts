import { buildTextFile, readFileText } from '@dev/fakes/documents';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { createOwner, syncMember } from '@dev/testing/clients';
import { NEW_TRAPS_CSV } from '@dev/testing/importFiles';

import { expect, test } from './support/fixtures';

test('acceptance 8: a file with 2 bad rows out of 10 creates 8 assets', async ({
  backend,
  launchProject,
}) => {
  const owner = await createOwner(backend);
  const app = await launchProject(owner, { fileToPick: buildTextFile('traps.csv', NEW_TRAPS_CSV) });
  await app.navigate('Import');

  await app.getButton('Choose a CSV file').click();
  await app.getButton('Preview 10 rows').click();

  await expect(app.page.getByRole('group', { name: '8 valid' })).toBeVisible();
  await expect(app.page.getByRole('group', { name: '2 invalid' })).toBeVisible();
  await expect(app.getText('Latitude is missing')).toHaveCount(2);

  await app.getButton('Import 8 assets').click();

  await expect(async () => {
    await syncMember(owner);
    expect(owner.project.records.getAssets()).toHaveLength(8);
  }).toPass();
});

test('acceptance 9: exporting samples shares a CSV with the specified columns', async ({
  backend,
  launchProject,
}) => {
  const asset = buildAsset({ code: 'T-014' });
  const field = buildField({ label: 'Fly count' });
  const sample = buildSample({ assetId: asset.id, values: { [field.id]: 7 } });
  const owner = await createOwner(backend, { name: 'Orchard', records: [asset, field, sample] });
  const app = await launchProject(owner);
  await app.navigate('Export', { kind: 'samples' });

  await app.getButton('Share 1 sample').click();

  await expect.poll(async () => (await app.getDeviceState()).sharedFiles).toHaveLength(1);
  const [file] = (await app.getDeviceState()).sharedFiles;
  expect(file?.name).toMatch(/^orchard_samples_\d{8}\.csv$/);
  expect(readFileText(file)).toMatch(/^id,assetCode,assetName,takenAt,lat,lng,Fly count\r\n/);
});
