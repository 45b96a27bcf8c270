import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, APP_URL, E2E_API_PORT } from './e2e/support/addresses';

// Tests build their data in Node, so it uses the browser's time zone.
process.env.TZ = 'Australia/Melbourne';

const SERVERS = [
  {
    command: `poetry -C server run python -m dev --temporary --port ${E2E_API_PORT}`,
    url: `${API_URL}/health/ready`,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 } as const,
    timeout: 120_000,
  },
  {
    command: 'expo export -p web ./dev && tsx e2e/support/serveApp.ts',
    url: APP_URL,
    timeout: 900_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  webServer: process.env.E2E_APP_URL ? [] : SERVERS,
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'outages', testMatch: '**/*.outages.ts' },
    { name: 'screenshots', testMatch: '**/*.screens.ts', timeout: 300_000 },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
});
