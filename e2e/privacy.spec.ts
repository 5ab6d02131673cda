import type { Page } from '@playwright/test';

import { SERVER_URL } from './support/addresses';
import {
  callApi,
  confirmIdentity,
  getButton,
  getFact,
  getText,
  pressButton,
  signInAsNewWorker,
} from './support/app';
import { expect, test } from './support/fixtures';

async function openFromSettings(page: Page, rowTitle: RegExp) {
  await pressButton(page, 'Settings');
  await pressButton(page, rowTitle);
}

async function requestDeletion(page: Page) {
  await getText(page, 'What we erase').waitFor();
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Confirm deletion');
  await confirmIdentity(page);
}

test('Acceptance 12: with a $0 balance, the status shows "Requested"', async ({ page }) => {
  await signInAsNewWorker(page);
  await openFromSettings(page, /Delete my data/);

  await requestDeletion(page);

  await expect(getText(page, 'Requested')).toBeVisible();
});

test('Acceptance 12: a $10 balance blocks the request with an explanation', async ({ page }) => {
  await signInAsNewWorker(page, { balanceCents: 1000 });

  await openFromSettings(page, /Delete my data/);

  await expect(getText(page, /You still have \$10\.00 in your balance/)).toBeVisible();
  await expect(getButton(page, 'Delete my data')).toBeDisabled();
});

test('a closing withdrawal empties a balance under the minimum', async ({ page }) => {
  const { email } = await signInAsNewWorker(page, { balanceCents: 500 });
  await callApi(page, 'POST', '/destinations', {
    type: 'paypal',
    currency: 'EUR',
    details: { email },
  });
  await page.goto('/settings/delete');
  await pressButton(page, 'Send the rest');
  await getFact(page, 'You receive about: €4.60').waitFor();

  await pressButton(page, 'Confirm withdrawal');
  await confirmIdentity(page);

  await getText(page, 'Your withdrawal is on its way to PayPal').waitFor();
  const { wallet } = await callApi(page, 'GET', '/home');
  expect(wallet).toMatchObject({ availableCents: 0, pendingCents: 500 });
});

test('a worker awaiting an invitation is signed out when processing starts', async ({ page }) => {
  const { email } = await signInAsNewWorker(page, { hasContract: false });
  await pressButton(page, 'Delete my data');
  await requestDeletion(page);
  await getText(page, 'Requested').waitFor();

  await page.goto(`${SERVER_URL}/dev/deletions`);
  await page.getByRole('row', { name: email }).getByRole('button').click();
  await page.getByRole('status').waitFor();

  await page.goto('/');
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
});

test('"Download my data" saves a ZIP file', async ({ page }) => {
  await signInAsNewWorker(page);
  await openFromSettings(page, /Download my data/);
  const download = page.waitForEvent('download');

  await pressButton(page, 'Download');
  await confirmIdentity(page);

  expect((await download).suggestedFilename()).toMatch(/^fernpay-data-.+\.zip$/);
});
