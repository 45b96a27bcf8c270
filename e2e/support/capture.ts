import type { Locator } from '@playwright/test';

import type { RecordInput } from '@/types/records';

import type { AppPage } from './AppPage';

export function showTag(app: AppPage, text: string): Promise<void> {
  return app.setDeviceState({ visibleTag: { text, isInsideFrame: true } });
}

/** Works on a form and on Asset Detail. */
export async function takePhoto(app: AppPage): Promise<void> {
  await app.getButton(/^Add photo$/i).click();
  await app.getButton('Take photo').click();
  await app.getButton('Take photo').waitFor({ state: 'detached' });
}

/** Matches the thumbnails whose image is on the device. */
export function getLoadedThumbnails(app: AppPage): Locator {
  return app.getButton(/^Photo \d/).locator('img[src^="data:image/jpeg"]');
}

/** Saves through the services, for a test that is not about the form. */
export function saveRecords(
  app: AppPage,
  projectId: string,
  records: RecordInput[],
): Promise<void> {
  return app.page.evaluate(
    async (input) => {
      const { user } = (await window.quadratDev.services).auth.state.getState();
      await user?.projects.getProject(input.projectId).saveRecords(input.records);
    },
    { projectId, records },
  );
}
