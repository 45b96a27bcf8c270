import { range } from 'es-toolkit';

import { createDemoTeam } from '@dev/demo/seedDemo';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync } from '@dev/testing/clients';

import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONG_NAME =
  'Frost logger at the northern boundary of the old packhouse block, behind the dam';

function chooseOption({ page }: AppPage, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

test('tables of the fruit fly survey', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).owner);
  await app.openTab('Tables');
  await app.getButton(/^T-001,/).waitFor();
  await captureScreen(app, 'tables-assets');

  await app.getButton('Select assets').click();
  await app.page.getByRole('checkbox', { name: /^T-002,/ }).click();
  await app.page.getByRole('checkbox', { name: /^T-003,/ }).click();
  await captureScreen(app, 'tables-selection');

  await app.getButton('Recolour').click();
  await chooseOption(app, 'Pink');
  await captureScreen(app, 'tables-recolor');

  await app.getButton('Close').click();
  await app.getButton('Stop selecting').click();
  await chooseOption(app, /^Samples/);
  await app.getButton(/^Filter by date/).click();
  await chooseOption(app, 'Last 7 days');
  await captureScreen(app, 'tables-samples');

  await app.getField('Search by code or name').fill('T-999');
  await captureScreen(app, 'tables-no-matches');
});

test('filter sheets', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).viewer);
  await app.openTab('Tables');
  await chooseOption(app, /^Samples/);
  await app.getButton(/^Filter by date/).click();
  await captureScreen(app, 'filter-dates');

  await chooseOption(app, 'Custom range');
  await captureScreen(app, 'filter-custom-dates');

  await app.getButton('Apply dates').click();
  await app.getButton(/^Filter by asset/).click();
  await captureScreen(app, 'filter-assets');

  await chooseOption(app, 'Choose assets');
  await app.page.getByRole('checkbox', { name: /T-002/ }).click();
  await app.getButton('Select everything inside Outbreak zone').click();
  await captureScreen(app, 'filter-asset-picker');

  await app.getButton(/^Done/).click();
  await app.getButton('Sort by Lure replaced').click();
  await captureScreen(app, 'tables-filtered-scrolled');
});

test('charts of the fruit fly survey', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).owner);
  await app.openTab('Charts');
  await app.page.getByRole('img', { name: /^Line chart/ }).click({ position: { x: 220, y: 90 } });
  await captureScreen(app, 'charts-over-time');

  await app.getButton(/^Period/).click();
  await chooseOption(app, 'Daily');
  await app.setDeviceState({ isAirplaneMode: true });
  await captureScreen(app, 'charts-gaps-offline');

  await chooseOption(app, 'By asset');
  await app
    .getButton(/flies · \d+ samples$/)
    .nth(1)
    .click();
  await captureScreen(app, 'charts-by-asset');
});

test('charts of 5,000 assets with negative values', async ({ backend, launchProject }) => {
  const field = buildField({ label: 'Overnight minimum temperature', unit: '°C' });
  const assets = range(5_000).map((index) => buildAsset({ name: `Logger ${index + 1}` }));
  const samples = assets.map(({ id }, index) =>
    buildSample({
      assetId: id,
      takenAt: Date.UTC(2024, 0, 1 + index / 7),
      values: { [field.id]: Math.round(90 * Math.cos(index / 400) + (index % 50)) / 10 },
    }),
  );
  const records = [field, ...assets, ...samples];
  const app = await launchProject(await createOwner(backend, { records }));
  await app.openTab('Charts');
  await captureScreen(app, 'charts-negative');

  await chooseOption(app, 'By asset');
  await app.page.getByRole('img', { name: /^Bar chart/ }).click({ position: { x: 280, y: 30 } });
  await captureScreen(app, 'charts-5000-assets');
});

test('tables and charts of a new project', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const app = await launchProject(owner);
  await app.openTab('Tables');
  await captureScreen(app, 'tables-empty');

  await app.openTab('Charts');
  await captureScreen(app, 'charts-no-number-field');

  await saveAndSync(owner, [buildField()]);
  await app.getHeading('No samples yet').waitFor();
  await captureScreen(app, 'charts-no-samples');
});

test('tables and charts with a limited view', async ({ backend, launchProject }) => {
  const field = buildField({ label: 'pH' });
  const asset = buildAsset({ name: LONG_NAME });
  const sample = buildSample({ assetId: asset.id, accuracyM: -1, values: { [field.id]: 6.4 } });
  const owner = await createOwner(backend, { records: [field, asset, sample] });
  const app = await launchProject(
    await addMember(owner, { role: 'viewer', assetScope: 'assigned', assetIds: [asset.id] }),
  );
  await app.navigate('Tabs', { screen: 'Tables', params: { assetId: asset.id } });
  await app.getButton('Sort by Accuracy').click();
  await captureScreen(app, 'tables-limited-view');

  await app.openTab('Charts');
  await captureScreen(app, 'charts-one-point');
});
