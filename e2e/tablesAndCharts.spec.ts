import type { Locator } from '@playwright/test';
import { range } from 'es-toolkit';

import type { Backend } from '@dev/fakes/network';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { addMember, createOwner, saveAndSync } from '@dev/testing/clients';

import type { AppPage } from './support/AppPage';
import { expect, LIVE_TIMEOUT, test } from './support/fixtures';
import { getVisibleMap } from './support/map';

async function openSampleTable(app: AppPage): Promise<void> {
  await app.openTab('Tables');
  await app.page.getByRole('radio', { name: /^Samples/ }).click();
}

async function scrollOver(target: Locator, deltaX: number, deltaY: number): Promise<void> {
  await target.hover();
  await target.page().mouse.wheel(deltaX, deltaY);
}

/** Creates a project with one trap whose only sample has 2 flies. */
async function createTrapProject(backend: Backend) {
  const field = buildField({ label: 'Fly count', unit: 'flies' });
  const asset = buildAsset({ code: 'T-014' });
  const buildCatch = (dayOfMonth: number, flyCount: number) =>
    buildSample({
      assetId: asset.id,
      takenAt: Date.UTC(2026, 5, dayOfMonth),
      values: { [field.id]: flyCount },
    });
  const owner = await createOwner(backend, { records: [field, asset, buildCatch(1, 2)] });
  return { owner, editor: await addMember(owner), buildCatch };
}

test('a teammate’s sample appears in the open table within 5 s', async ({
  backend,
  launchProject,
}) => {
  const { owner, editor, buildCatch } = await createTrapProject(backend);
  const app = await launchProject(owner);
  await openSampleTable(app);
  await app.getButton(/Fly count: 2,/).waitFor();

  await saveAndSync(editor, [buildCatch(2, 7)]);

  await expect(app.getButton(/^T-014,.*Fly count: 7,/)).toBeInViewport(LIVE_TIMEOUT);
});

test('a teammate’s sample appears in the open chart within 5 s', async ({
  backend,
  launchProject,
}) => {
  const { owner, editor, buildCatch } = await createTrapProject(backend);
  const app = await launchProject(owner);
  await app.openTab('Charts');
  await app.page.getByRole('img', { name: /Last: 2 flies/ }).waitFor();

  await saveAndSync(editor, [buildCatch(2, 7)]);

  await expect(app.page.getByRole('img', { name: /Last: 7 flies/ })).toBeVisible(LIVE_TIMEOUT);
});

test('the header stays fixed while the rows scroll', async ({ backend, launchProject }) => {
  const records = range(200).map((index) => buildAsset({ code: `T-${index + 1}` }));
  const app = await launchProject(await createOwner(backend, { records }));
  await app.openTab('Tables');
  const header = app.getButton('Sort by Name');
  const initialBox = await header.boundingBox();

  await scrollOver(app.getText(/^T-2$/), 0, 4_700);

  await expect(app.getText(/^T-100$/)).toBeInViewport();
  expect(await header.boundingBox()).toEqual(initialBox);
});

test('the first column stays fixed while 100 fields scroll', async ({ backend, launchProject }) => {
  const fields = range(100).map((index) =>
    buildField({ label: `Species ${index + 1}`, sortIndex: index }),
  );
  const asset = buildAsset({ code: 'T-014' });
  const records = [...fields, asset, buildSample({ assetId: asset.id })];
  const app = await launchProject(await createOwner(backend, { records }));
  await openSampleTable(app);
  const firstCell = app.getText(/^T-014$/);
  await firstCell.hover();
  const initialBox = await firstCell.boundingBox();

  await scrollOver(firstCell, 20_000, 0);

  await expect(app.getButton('Sort by Accuracy')).toBeInViewport();
  await expect.poll(() => firstCell.boundingBox()).toEqual(initialBox);
});

test('a table stays virtualised under another screen', async ({ backend, launchProject }) => {
  const records = range(300).map((index) => buildAsset({ code: `T-${index + 1}` }));
  const app = await launchProject(await createOwner(backend, { records }));
  await app.openTab('Tables');

  await app.getText(/^T-2$/).click();
  await getVisibleMap(app);

  expect(await app.page.getByText(/^T-\d+$/).count()).toBeLessThan(40);
});
