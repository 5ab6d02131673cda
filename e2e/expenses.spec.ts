import type { Page } from '@playwright/test';

import { SERVER_URL } from './support/addresses';
import {
  callApi,
  getButton,
  getFact,
  getText,
  postDevTool,
  pressButton,
  selectOption,
  signInAsNewWorker,
} from './support/app';
import {
  createExpense,
  fillExpenseForm,
  openExpenseForm,
  photographReceipt,
  reviewFirstRow,
} from './support/expenses';
import { expect, test } from './support/fixtures';

// The outbox retries every 15 seconds.
const OUTBOX_RETRY_TIMEOUT_MS = 60_000;

async function listServerExpenses(page: Page) {
  return (await callApi(page, 'GET', '/expenses')).results;
}

test('Acceptance 7: a receipt fills the form, and the expense shows its USD equivalent', async ({
  page,
}) => {
  await signInAsNewWorker(page, { country: 'US' });
  await openExpenseForm(page);

  await photographReceipt(page);

  await expect(page.getByRole('textbox', { name: 'Merchant' })).toHaveValue('Café Lumen');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('12.40');
  await expect(getButton(page, 'Currency: GBP')).toBeVisible();

  await pressButton(page, 'Submit');

  await expect(getFact(page, 'USD equivalent: $15.70')).toBeVisible();
  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('Acceptance 10: offline blocks Withdraw, and an expense is sent on reconnect', async ({
  page,
  context,
}) => {
  await signInAsNewWorker(page, { balanceCents: 50_000 });
  await getFact(page, 'Available balance: $500.00').waitFor();
  await page.waitForFunction(() => {
    const storedText = Object.values(localStorage).join();
    return ['"contracts"', '"countries"', '"currencies"'].every((key) => storedText.includes(key));
  });
  await context.setOffline(true);

  await pressButton(page, 'Withdraw');
  await expect(getButton(page, /^(Back|Close)$/)).toBeVisible();
  await expect(getText(page, /You’re offline/).first()).toBeVisible();

  await pressButton(page, /^(Back|Close)$/);
  await openExpenseForm(page);
  await fillExpenseForm(page);
  await pressButton(page, 'Save and send when online');
  await expect(getText(page, 'Waiting to send')).toBeVisible();

  await context.setOffline(false);

  await expect(getText(page, 'Submitted')).toBeVisible();
  expect(await listServerExpenses(page)).toMatchObject([{ status: 'submitted', usdCents: 1570 }]);
});

test('an offline expense is submitted once with its photo after a restart', async ({
  page,
  context,
}) => {
  await signInAsNewWorker(page);
  await openExpenseForm(page);
  await context.setOffline(true);
  await photographReceipt(page);
  await getText(page, 'Receipt attached').waitFor();
  await fillExpenseForm(page);
  await pressButton(page, 'Save and send when online');
  await getText(page, 'Waiting to send').waitFor();

  // Unloading the app also revokes the URI that the picker returned.
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/expenses');

  await expect(getText(page, 'Submitted')).toBeVisible();
  expect(await listServerExpenses(page)).toMatchObject([{ receiptUri: expect.any(String) }]);
});

test('an expense whose responses are lost is submitted once', async ({ page }) => {
  await signInAsNewWorker(page);
  await openExpenseForm(page);
  await fillExpenseForm(page);
  await page.route(`${SERVER_URL}/expenses`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Submit');
  await getText(page, 'Waiting to send').waitFor();
  expect(await listServerExpenses(page)).toHaveLength(1);

  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect(getText(page, 'Waiting to send')).toBeHidden({ timeout: OUTBOX_RETRY_TIMEOUT_MS });
  expect(await listServerExpenses(page)).toHaveLength(1);
});

test('a rejected expense is corrected, approved and paid', async ({ page, openConsole }) => {
  const worker = await signInAsNewWorker(page);
  const expense = await createExpense(page);
  const consolePage = await openConsole(worker.adminEmail);
  await reviewFirstRow(consolePage, 'Expenses', 'Reject', 'This was in euros.');

  await page.goto(`/expenses/${expense.id}`);
  await expect(getText(page, /This was in euros/)).toBeVisible();
  await pressButton(page, 'Edit and resubmit');
  await selectOption(page, 'Currency', 'EUR');
  await pressButton(page, 'Submit');
  await expect(getFact(page, 'USD equivalent: $13.48')).toBeVisible();

  await reviewFirstRow(consolePage, 'Expenses', 'Approve');
  await postDevTool(page, 'payroll', { email: worker.email });

  await page.reload();
  await expect(getText(page, 'Reimbursed')).toBeVisible();
  await page.goto('/home');
  await expect(getFact(page, 'Available balance: $2,013.48')).toBeVisible();
});
