import { range } from 'es-toolkit';

import { buildAsset } from '@dev/testing/builders';
import { createOwner } from '@dev/testing/clients';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

const DRAG_STEP_COUNT = 10;
const TOUCH_Y = 400;
const VIEWPORT_WIDTH = 390;

let app: AppPage;

test.use({ hasTouch: true });

test.beforeEach(async ({ backend, launchProject }) => {
  const asset = buildAsset();
  app = await launchProject(await createOwner(backend, { records: [asset] }));
  await app.navigate('AssetDetail', { assetId: asset.id });
  await app.getButton('Add Photo').click();
  await app.getButton('Choose from library').click();
  await app.getButton('Photo 1').click();
  await getFirstImage().waitFor();
});

function getFirstImage() {
  return app.page.getByRole('img', { name: 'Photo', exact: true }).first();
}

async function getImageScale() {
  return ((await getFirstImage().boundingBox())?.width ?? 0) / VIEWPORT_WIDTH;
}

/** Drags one touch point horizontally for each entry of `drags`. */
async function dragTouchPoints(drags: { fromX: number; toX: number }[]) {
  const session = await app.page.context().newCDPSession(app.page);
  for (const step of range(DRAG_STEP_COUNT + 1)) {
    const touchPoints = drags.map(({ fromX, toX }, id) => ({
      id,
      x: fromX + ((toX - fromX) * step) / DRAG_STEP_COUNT,
      y: TOUCH_Y,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a double tap zooms the photo', async () => {
  await app.page.mouse.dblclick(VIEWPORT_WIDTH / 2, TOUCH_Y);

  await expect.poll(getImageScale).toBe(3);
});

test('a pinch zooms the photo', async () => {
  await dragTouchPoints([
    { fromX: 170, toX: 30 },
    { fromX: 220, toX: 360 },
  ]);

  await expect.poll(getImageScale).toBeGreaterThan(1.5);
});

test('a swipe pages to the next photo', async () => {
  // In a browser, Gesture Handler sets touch-action: none, which stops the pager from scrolling.
  await app.page.addStyleTag({ content: '* { touch-action: pan-x !important }' });

  await dragTouchPoints([{ fromX: 360, toX: 30 }]);

  await expect(app.getHeading('Photo 2 of 2')).toBeVisible();
});
