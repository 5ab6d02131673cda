import { defineConfig } from '@playwright/test';
import which from 'which';

import { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL } from './e2e/support/addresses';

const STARTUP_TIMEOUT_MS = 10 * 60_000;

/** Returns DATABASE_URL with another database name, so that tests can run beside `npm run dev`. */
function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///fernpay');
  url.pathname += '_e2e';
  return url.href;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 600_000 },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      command: 'poetry -C server run python -m dev --replace-database --no-reload --quiet',
      url: `${SERVER_URL}/dev/`,
      env: { DATABASE_URL: getTestDatabaseUrl(), SERVER_PORT },
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo export dev --platform web && sirv dev/dist --single --quiet --port ${APP_PORT}`,
      url: APP_URL,
      env: { EXPO_OFFLINE: '1' },
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
