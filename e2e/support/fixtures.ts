import { test as base, expect, type Page } from '@playwright/test';

import { SERVER_URL } from './addresses';

export const EMPLOYER_ADMIN_EMAIL = 'priya@northwind.example';
export const OPERATOR_EMAIL = 'sam@fernpay.example';

// Chromium logs these for a request that a test makes fail on purpose.
const NETWORK_LOG_MESSAGE =
  /^Failed to load resource: (net::|.* status of 4)|^WebSocket connection/;

interface Fixtures {
  /** Opens a desktop window that is signed in to the console of the staff user with `email`. */
  openConsole: (email: string) => Promise<Page>;
}

function collectErrors(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_MESSAGE.test(message.text())) {
      errors.push(message.text());
    }
  });
}

/** A test fails if any of its pages logs an error. */
export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    collectErrors(page, errors);
    await page.addInitScript(`globalThis.fernpayApiUrl = '${SERVER_URL}'`);
    await provide(page);
    expect(errors).toEqual([]);
  },

  openConsole: async ({ browser }, provide) => {
    const errors: string[] = [];
    const pages: Page[] = [];
    await provide(async (email) => {
      const page = await browser.newPage({
        baseURL: SERVER_URL,
        viewport: { width: 1366, height: 860 },
      });
      pages.push(page);
      collectErrors(page, errors);
      await page.goto('/dev/');
      await page.getByRole('button', { name: `Sign in as ${email}` }).click();
      await page.waitForURL(/\/(console|operations)\//);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
