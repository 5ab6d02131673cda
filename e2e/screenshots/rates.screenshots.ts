import type { Page } from '@playwright/test';

import { OPERATOR_EMAIL, test } from '../support/fixtures';
import { captureConsolePage } from '../support/screenshots';

async function importRates(page: Page, rows: string) {
  const buffer = Buffer.from(`currency,rate\n${rows}`);
  await page
    .locator('[type=file]')
    .setInputFiles({ name: 'rates.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Import rates' }).click();
  await page.waitForLoadState();
}

test('exchange rates', async ({ openConsole }) => {
  const page = await openConsole(OPERATOR_EMAIL);
  await page.goto('/operations/fx/fxrate/import');
  await importRates(page, 'EUR,n/a');
  await captureConsolePage(page, 'rates/import-invalid');

  await importRates(page, 'EUR,0.92\nEGP,66.5\nETB,0');
  await page.goto('/operations/fx/fxrate/?q=G');
  await captureConsolePage(page, 'rates/list');

  await page.getByRole('link', { name: 'Review' }).click();
  await captureConsolePage(page, 'rates/held');

  await page.getByRole('link', { name: 'EGP' }).click();
  await captureConsolePage(page, 'rates/held-detail');

  await page.getByRole('link', { name: 'Confirm rate' }).click();
  await captureConsolePage(page, 'rates/confirm');
});
