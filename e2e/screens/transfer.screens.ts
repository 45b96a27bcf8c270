import { range } from 'es-toolkit';

import { createDemoTeam } from '@dev/demo/seedDemo';
import { buildTextFile } from '@dev/fakes/documents';
import { addMember, createOwner } from '@dev/testing/clients';
import { NEW_TRAPS_CSV } from '@dev/testing/importFiles';

import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const COUNTS_CSV = [
  'Trap;Date;Count;Condition',
  ...range(1, 10).map((index) => `T-00${index};0${index}/02/2026;${index * 3};good`),
  'T-900;03/02/2026;lots;Good',
].join('\n');

const REGISTER_CSV = `Trap register
Name,Latitude,Longitude,Property,Host
Mill Road,-36.4192,145.3495,Riverbend,Peach
Frost logger at the northern boundary of the old packhouse block behind the dam,-36.4209,145.3468,Riverbend,Pear
Weir,36.4212,145.3518,Hillside,Plum`;

async function chooseFile(app: AppPage, name: string, text: string): Promise<void> {
  await app.setDeviceState({ fileToPick: buildTextFile(name, text) });
  await app.getButton('Choose a CSV file').click();
}

test('import of assets', async ({ backend, launchProject }) => {
  const app = await launchProject(await createOwner(backend));
  await app.navigate('Import');
  await chooseFile(app, 'new_traps.csv', NEW_TRAPS_CSV);
  await app.getHeading('Match your columns').waitFor();
  await captureScreen(app, 'import-columns');

  await app.getButton('Preview 10 rows').click();
  await captureScreen(app, 'import-preview');

  await app.getButton('Import 8 assets').click();
  await app.getHeading('8 assets imported').waitFor();
  await captureScreen(app, 'import-result');

  await app.getButton('Import more').click();
  await app.getHeading('Your last import').waitFor();
  await captureScreen(app, 'import-file');

  await chooseFile(app, 'new_traps.csv', NEW_TRAPS_CSV);
  await app.getButton('Preview 10 rows').click();
  await captureScreen(app, 'import-repeat');

  await app.getButton('Choose another file').click();
  await chooseFile(app, 'plots.csv', 'gps,east,north\n1,681200.786,3535287.252');
  await app.getHeading('Match your columns').waitFor();
  await captureScreen(app, 'import-projected');
});

test('import of an untidy file', async ({ backend, launchProject }) => {
  const app = await launchProject(await createOwner(backend));
  await app.navigate('Import');
  await chooseFile(app, 'register.csv', REGISTER_CSV);
  await app.page.getByRole('switch', { name: 'Add other columns to Notes' }).click();
  await captureScreen(app, 'import-other-columns');

  await app.getButton('Preview 3 rows').click();
  await captureScreen(app, 'import-warnings');
});

test('import of samples', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).owner);
  await app.navigate('Import');
  await app.page.getByRole('radio', { name: 'Samples' }).click();
  await chooseFile(app, 'counts.xlsx', 'PK\u0003\u0004');
  await app.getText(/This is a workbook/).waitFor();
  await captureScreen(app, 'import-file-error');

  await chooseFile(app, 'counts.csv', COUNTS_CSV);
  await app.getHeading('Match your columns').waitFor();
  await captureScreen(app, 'import-date-order');

  await app.page.getByRole('radio', { name: /Day first/ }).click();
  await app.getButton('Preview 10 rows').click();
  await captureScreen(app, 'import-preview-samples');

  await app.getButton('See all 9').click();
  await captureScreen(app, 'import-all-rows');
});

test('export and tag labels', async ({ backend, launchProject }) => {
  const app = await launchProject((await createDemoTeam(backend)).owner);
  await app.navigate('Export');
  await captureScreen(app, 'export');

  await app.page.getByRole('radio', { name: 'Shapes' }).click();
  await captureScreen(app, 'export-shapes');

  await app.navigate('TagLabels');
  await captureScreen(app, 'tag-labels');
});

test('a limited Viewer in an empty project', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const app = await launchProject(await addMember(owner, { role: 'viewer', sampleScope: 'own' }));
  await app.navigate('Export');
  await captureScreen(app, 'export-empty');

  await app.navigate('TagLabels');
  await captureScreen(app, 'tag-labels-empty');

  await app.navigate('Import');
  await captureScreen(app, 'import-read-only');
});
