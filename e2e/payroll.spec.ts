import moment from 'moment';

import { callApi, getFact, pressButton, signInAsNewWorker } from './support/app';
import { createExpense, reviewFirstRow } from './support/expenses';
import { expect, OPERATOR_EMAIL, test } from './support/fixtures';
import {
  buildColleagues,
  importWeeklyContracts,
  previewNextRun,
  recordDeposit,
} from './support/payroll';

test('a run of 25 imported contracts pays an expense and deducts unpaid leave', async ({
  page,
  openConsole,
}) => {
  test.slow();
  const worker = await signInAsNewWorker(page, { hasContract: false });
  const consolePage = await openConsole(worker.adminEmail);
  await importWeeklyContracts(consolePage, [worker, ...buildColleagues(24)]);
  await recordDeposit(await openConsole(OPERATOR_EMAIL), worker.employerName, '25000');

  const expense = await createExpense(page);
  await callApi(page, 'POST', '/timeoff', {
    leaveType: 'unpaid',
    startDate: moment.utc().isoWeekday('Monday').format('YYYY-MM-DD'),
    endDate: moment.utc().isoWeekday('Tuesday').format('YYYY-MM-DD'),
  });
  await reviewFirstRow(consolePage, 'Expenses', 'Approve');
  await reviewFirstRow(consolePage, 'Time off', 'Approve');

  await previewNextRun(consolePage);
  await consolePage.getByRole('link', { name: 'Confirm and pay' }).click();
  await pressButton(consolePage, 'Pay $24,615.70');
  await expect(consolePage.getByText('Total paid')).toBeVisible();

  await page.goto('/');
  await expect(getFact(page, 'Available balance: $615.70')).toBeVisible();
  await page.goto('/payslips');
  await pressButton(page, new RegExp(worker.employerName));
  const expectedLines = {
    'Base salary': '$1,000.00',
    'Unpaid leave': '−$400.00',
    'Café Lumen': '$15.70',
    'Net pay': '$615.70',
  };
  for (const [description, amount] of Object.entries(expectedLines)) {
    await expect(page.getByRole('group', { name: `${description}: ${amount}` })).toBeVisible();
  }
  expect(await callApi(page, 'GET', `/expenses/${expense.id}`)).toMatchObject({
    status: 'reimbursed',
  });
});
