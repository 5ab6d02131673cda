import type { Page } from '@playwright/test';
import moment from 'moment';

import { callApi, fillField, openTab, pressButton } from './app';

/** Draws a receipt for 12.40 GBP from Café Lumen, dated today. */
async function drawReceipt(page: Page) {
  const receiptPage = await page.context().newPage();
  await receiptPage.setViewportSize({ width: 620, height: 760 });
  await receiptPage.setContent(`
    <body style="margin: 48px; background: #faf7ef; font: 28px/1.6 monospace">
      <h1 style="text-align: center">Café Lumen</h1>
      <p>14 Floral Street, London<br />${moment.utc().format('DD MMM YYYY')}</p>
      <hr />
      <pre>Soup of the day      8.20\nPot of tea           4.20</pre>
      <hr />
      <pre><b>TOTAL           12.40 GBP</b></pre>
      <p style="text-align: center">Thank you</p>
    </body>`);
  const buffer = await receiptPage.screenshot();
  await receiptPage.close();
  return { name: 'receipt.png', mimeType: 'image/png', buffer };
}

export async function photographReceipt(page: Page) {
  const receipt = await drawReceipt(page);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Take a photo');
  await (await fileChooser).setFiles(receipt);
}

export async function openExpenseForm(page: Page) {
  await openTab(page, 'Expenses');
  await pressButton(page, 'New expense');
  await page.getByRole('textbox', { name: 'Merchant' }).waitFor();
}

export async function fillExpenseForm(page: Page) {
  await fillField(page, 'Merchant', 'Café Lumen');
  await fillField(page, 'Amount', '12.40');
}

export function createExpense(page: Page, overrides: object = {}) {
  return callApi(page, 'POST', '/expenses', {
    merchant: 'Café Lumen',
    date: moment.utc().format('YYYY-MM-DD'),
    amount: '12.40',
    currency: 'GBP',
    category: 'meals',
    ...overrides,
  });
}

/** Decides on the first row of an employer's review queue. */
export async function reviewFirstRow(
  consolePage: Page,
  queueName: 'Expenses' | 'Time off',
  decision: 'Approve' | 'Reject',
  note = '',
) {
  const queuePath = queueName === 'Expenses' ? 'expenses/expense' : 'timeoff/timeoffrequest';
  await consolePage.goto(`/console/${queuePath}/`);
  await consolePage.locator('#result_list tbody').getByRole('link').first().click();
  await consolePage.getByLabel('Note to the worker').fill(note);
  await pressButton(consolePage, decision);
  await consolePage.getByText(/^\s*(Approved|Rejected) for /).waitFor();
}
