import { addMember, createOwner } from '@dev/testing/clients';
import { buildHectare, buildPosition, METER_VIEWPORT } from '@dev/testing/geometry';

import type { AppPage } from './support/AppPage';
import {
  chooseOption,
  dragPosition,
  openDrawingScreen,
  tapPositions,
  typeRadius,
} from './support/drawing';
import { expect, LIVE_TIMEOUT, test } from './support/fixtures';
import { getPagePoint, listSourceFeatures } from './support/map';

const { center: CENTER, zoom: ZOOM } = METER_VIEWPORT;

async function drawHectare(app: AppPage): Promise<void> {
  await openDrawingScreen(app, CENTER, ZOOM);
  await tapPositions(app, buildHectare());
  await app.getText('(1.00 ha)').waitFor();
}

test('acceptance 7: a circle with a 100 m radius shows 31,415.93 m² (3.14 ha)', async ({
  backend,
  launchProject,
}) => {
  const app = await launchProject(await createOwner(backend));
  await openDrawingScreen(app, CENTER, 18);
  await chooseOption(app, 'Circle');
  await tapPositions(app, [CENTER]);

  await typeRadius(app, '100');

  await expect(app.getText(/^31,415\.93 m² \(3\.14 ha\)$/)).toBeVisible();
});

test('dragging a vertex changes the area and does not pan the map', async ({
  backend,
  launchProject,
}) => {
  const app = await launchProject(await createOwner(backend));
  await drawHectare(app);
  const centerPoint = await getPagePoint(app, CENTER);

  await dragPosition(app, buildPosition(0, 0), buildPosition(-100, 0));

  await expect(app.getText('(1.50 ha)')).toBeVisible();
  expect(await getPagePoint(app, CENTER)).toEqual(centerPoint);
});

test('a saved shape appears on a teammate’s map', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const editorApp = await launchProject(await addMember(owner));
  const ownerApp = await launchProject(owner);
  await drawHectare(editorApp);
  await editorApp.getButton('Save shape').click();

  await editorApp.getButton('Save').click();

  await expect.poll(() => listSourceFeatures(ownerApp, 'shapes'), LIVE_TIMEOUT).toHaveLength(1);
});

test('an unfinished shape survives a restart', async ({ backend, launchProject }) => {
  const owner = await createOwner(backend);
  const app = await launchProject(owner);
  await drawHectare(app);
  await waitForDraftWrites(app, owner.project.id);

  await app.restartApp();
  await app.openProject(owner.project.id);
  await openDrawingScreen(app, CENTER, ZOOM);

  await expect(app.getText('(1.00 ha)')).toBeVisible();
});

async function waitForDraftWrites({ page }: AppPage, projectId: string): Promise<void> {
  await page.evaluate(async (id) => {
    const { auth } = await window.quadratDev.services;
    await auth.state.getState().user?.projects.getProject(id).drawingDrafts.flushChanges();
  }, projectId);
}
