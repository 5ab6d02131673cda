import type { Page } from '@playwright/test';

import { SERVER_URL } from './support/addresses';
import {
  callApi,
  getButton,
  getFact,
  getText,
  openTab,
  pressButton,
  signInAsNewWorker,
} from './support/app';
import { expect, test } from './support/fixtures';
import { buyPolicy, CHILD_BIRTH_DATE, chooseHealthPlus, fillDependent } from './support/insurance';

async function reviewPurchase(page: Page, childNames: string[] = []) {
  await chooseHealthPlus(page);
  await pressButton(page, 'Continue with Health Plus');
  for (const name of childNames) {
    await fillDependent(page, name, CHILD_BIRTH_DATE);
    await pressButton(page, 'Add');
  }
  await pressButton(page, 'Review total');
}

async function getAvailableCents(page: Page) {
  const { wallet } = await callApi(page, 'GET', '/home');
  return wallet.availableCents;
}

test.beforeEach(({ page }) => signInAsNewWorker(page, { balanceCents: 50_000 }));

test('Acceptance 9: a plan with two children debits $140 and is active', async ({ page }) => {
  await reviewPurchase(page, ['Zara Morgan', 'Tobi Morgan']);

  await pressButton(page, 'Pay $140.00');
  await pressButton(page, 'Done');

  await expect(getText(page, 'Active')).toBeVisible();
  await expect(getText(page, 'You + 2 dependents')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getFact(page, 'Available balance: $360.00')).toBeVisible();
});

test('a double tap on Pay charges once', async ({ page }) => {
  await reviewPurchase(page);

  await getButton(page, 'Pay $80.00').dblclick();

  await getText(page, 'Active').waitFor();
  expect(await getAvailableCents(page)).toBe(42_000);
});

test('a retry after a lost response charges once', async ({ page }) => {
  await reviewPurchase(page);
  let attemptCount = 0;
  await page.route(`${SERVER_URL}/insurance/policies`, async (route) => {
    if (route.request().method() !== 'POST' || ++attemptCount > 1) {
      return route.continue();
    }
    await route.fetch();
    return route.abort();
  });

  await pressButton(page, 'Pay $80.00');

  await getText(page, 'You’re covered').waitFor();
  // A live update can show the result before the retry is sent.
  await expect.poll(() => attemptCount).toBe(2);
  expect(await getAvailableCents(page)).toBe(42_000);
});

test('a cancellation can be undone', async ({ page }) => {
  await buyPolicy(page);
  await page.goto('/insurance');
  await pressButton(page, 'Cancel policy');
  await pressButton(page, 'Yes, cancel it');

  await pressButton(page, 'Undo cancellation');

  await expect(getFact(page, 'Next charge: $45.00')).toBeVisible();
});
