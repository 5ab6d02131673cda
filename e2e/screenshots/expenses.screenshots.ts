import { SERVER_URL } from '../support/addresses';
import {
  fillField,
  getText,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import {
  createExpense,
  fillExpenseForm,
  openExpenseForm,
  photographReceipt,
} from '../support/expenses';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from '../support/screenshots';

test('expense list and detail', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'expenses/list', { link: '/expenses', apiPath: '/expenses' });

  await pressButton(page, /Pixel Supply/);
  await captureScreen(page, 'expenses/detail-rejected');
  await pressButton(page, 'View receipt');
  await captureScreen(page, 'expenses/receipt');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'expenses/receipt-zoomed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'expenses/delete');

  await page.goto('/expenses');
  await pressButton(page, /Draftboard/);
  await page.waitForURL('/expenses/*');
  const path = new URL(page.url()).pathname;
  await captureQueryStates(page, 'expenses/detail-approved', { link: path, apiPath: path });
});

test('expense form', async ({ page }) => {
  await signInAsNewWorker(page);
  await page.goto('/expenses');
  await getText(page, 'No expenses yet').waitFor();
  await captureScreen(page, 'expenses/list-empty');

  await openExpenseForm(page);
  await captureScreen(page, 'expenses/form');
  await pressButton(page, /^Currency/);
  await captureScreen(page, 'expenses/currencies');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Submit');
  await captureScreen(page, 'expenses/form-invalid');

  await page.route(`${SERVER_URL}/ocr`, async (route) => {
    await captureScreen(page, 'expenses/form-reading');
    const fields = {
      merchant: 'Café Lumen',
      date: null,
      amount: '12.40',
      currency: 'GBP',
      category: 'meals',
    };
    const fieldConfidence = Object.fromEntries(Object.keys(fields).map((name) => [name, 0.5]));
    await route.fulfill({ json: { ...fields, confidence: 0.5, fieldConfidence } });
  });
  await photographReceipt(page);
  await getText(page, /hard to read/).waitFor();
  await captureScreen(page, 'expenses/form-uncertain');

  await pressButton(page, 'Submit');
  await getText(page, 'In review').waitFor();
  await captureScreen(page, 'expenses/detail-submitted');
});

test('outbox', async ({ page, context }) => {
  await signInAsNewWorker(page);
  await createExpense(page);
  await createExpense(page, {
    merchant: 'Grand Hotel Nusantara Conference Centre',
    amount: '987654321',
    currency: 'IDR',
  });
  await openExpenseForm(page);
  await fillField(page, 'Merchant', 'Airport taxi');
  await pressButton(page, 'Save draft');

  await openExpenseForm(page);
  await context.setOffline(true);
  await fillExpenseForm(page);
  await captureScreen(page, 'expenses/form-offline');
  await pressButton(page, 'Save and send when online');
  await getText(page, /We’ll send it/).waitFor();
  await getText(page, /We’ll send it/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'expenses/list-waiting');

  await page.route(`${SERVER_URL}/expenses`, () => {});
  await context.setOffline(false);
  await pressButton(page, /Sending/);
  await captureScreen(page, 'expenses/unconfirmed');
  await pressButton(page, 'Done');

  await pressButton(page, /Airport taxi/);
  await pressButton(page, 'Delete draft');
  await captureScreen(page, 'expenses/delete-draft');
});
