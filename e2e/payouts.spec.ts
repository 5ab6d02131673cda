import type { Page } from '@playwright/test';

import { getFact, getText } from './support/app';
import { expect, OPERATOR_EMAIL, test as base } from './support/fixtures';
import { confirmWithdrawal, openReview, signInWithWiseDestination } from './support/withdrawals';

const test = base.extend<{ payoutPage: Page }>({
  /** The operator's page for a withdrawal of $100 from $500, whose detail the app has open. */
  payoutPage: async ({ page, openConsole }, provide) => {
    await signInWithWiseDestination(page, 50_000);
    await openReview(page, '100');
    const reference = await confirmWithdrawal(page);
    const payoutPage = await openConsole(OPERATOR_EMAIL);
    await payoutPage.goto(`/operations/withdrawals/withdrawal/?q=${reference}`);
    await payoutPage.getByRole('link', { name: reference }).click();
    await provide(payoutPage);
  },
});

async function markAsPaid(payoutPage: Page) {
  await payoutPage.getByRole('link', { name: 'Mark as paid' }).click();
  await payoutPage.getByLabel('Payout reference').fill('WISE-1042');
  await payoutPage.getByRole('button', { name: 'Mark as paid' }).click();
  await payoutPage.getByText('Marked payout').waitFor();
}

test('the worker sees the reference of a payout that the operator settles', async ({
  page,
  payoutPage,
}) => {
  await markAsPaid(payoutPage);

  await page.reload();
  await expect(getText(page, 'Your withdrawal was paid out to Wise')).toBeVisible();
  await expect(getFact(page, 'Payout reference: WISE-1042')).toBeVisible();
});

test('a payout that the operator marks as returned credits what came back', async ({
  page,
  payoutPage,
}) => {
  await markAsPaid(payoutPage);

  await payoutPage.getByRole('link', { name: 'Mark as returned' }).click();
  await payoutPage.getByLabel('Reason').selectOption({ index: 1 });
  await payoutPage.getByLabel('Amount received back').fill('95');
  await payoutPage.getByRole('button', { name: 'Mark as returned' }).click();
  await payoutPage.getByText('Marked payout').waitFor();

  await page.goto('/home');
  await expect(getFact(page, 'Available balance: $495.00')).toBeVisible();
});
