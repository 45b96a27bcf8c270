import { createUser } from '@dev/testing/clients';

import type { AppPage } from './support/AppPage';
import { test as base, expect } from './support/fixtures';

const test = base.extend<{ app: AppPage }>({
  app: async ({ backend, launchApp }, provide) => {
    const app = await launchApp();
    await app.signInAs(await createUser(backend));
    await app.getButton('New Project').click();
    await app.getButton('Add field').click();
    await provide(app);
  },
});

async function swipeSheetDown(app: AppPage): Promise<void> {
  await app.getHeading('New field').hover();
  await app.page.mouse.down();
  await app.page.mouse.move(180, 700, { steps: 10 });
  await app.page.mouse.up();
}

test('swiping a sheet down closes it', async ({ app }) => {
  await swipeSheetDown(app);

  await expect(app.getHeading('New Project')).toBeVisible();
});

test('swiping a sheet down asks before it discards typed text', async ({ app }) => {
  await app.getField('Field name').fill('Males');

  await swipeSheetDown(app);

  await expect(app.getHeading('Discard your changes?')).toBeVisible();
});
