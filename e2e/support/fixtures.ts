import { test as base, expect, type BrowserContext } from '@playwright/test';

import { DEVICE_STORAGE_KEY } from '@dev/browser/persistentDevice';
import type { FakeDeviceState } from '@dev/fakes/device';
import type { Backend } from '@dev/fakes/network';
import type { TestMember } from '@dev/testing/clients';
import { createHttpBackend } from '@dev/testing/httpBackend';

import { API_URL, APP_URL } from './addresses';
import { AppPage } from './AppPage';

/** The spec's limit for a change to reach a teammate. */
export const LIVE_TIMEOUT = { timeout: 5_000 };

/** Chromium's own reports of failed requests and of software rendering. */
const BROWSER_MESSAGE =
  /^Failed to load resource|^WebSocket connection to|GL Driver Message|WebGL|willReadFrequently|^Blocked aria-hidden/;

interface Fixtures {
  backend: Backend;
  /** Starts the app on a new device, signed out. */
  launchApp: (deviceState?: Partial<FakeDeviceState>) => Promise<AppPage>;
  /** Starts the app on a new device of `member`'s user, inside their project. */
  launchProject: (member: TestMember, deviceState?: Partial<FakeDeviceState>) => Promise<AppPage>;
}

export const test = base.extend<Fixtures>({
  backend: createHttpBackend(API_URL),

  launchApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async (deviceState = {}) => {
      const localStorage = [{ name: DEVICE_STORAGE_KEY, value: JSON.stringify(deviceState) }];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) && !BROWSER_MESSAGE.test(message.text());
        if (isProblem) consoleProblems.push(message.text());
      });
      await page.goto(`${APP_URL}/?api=${API_URL}`);
      return new AppPage(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  launchProject: async ({ launchApp }, provide) => {
    await provide(async (member, deviceState) => {
      const app = await launchApp(deviceState);
      await app.signInAs(member);
      await app.openProject(member.project.id);
      return app;
    });
  },
});

export { expect };
