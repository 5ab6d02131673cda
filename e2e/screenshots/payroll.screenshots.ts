import {
  callApi,
  getButton,
  getFact,
  getText,
  postDevTool,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import { OPERATOR_EMAIL, test } from '../support/fixtures';
import {
  buildColleagues,
  importWeeklyContracts,
  PAYROLL_PATH,
  previewNextRun,
  recordDeposit,
} from '../support/payroll';
import {
  captureConsolePage,
  captureQueryStates,
  captureScreen,
  LONG_NAME,
} from '../support/screenshots';

test('payslips', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'documents/payslips', { link: '/payslips', apiPath: '/earnings' });

  await page.getByRole('slider', { name: 'Pay by month' }).click();
  await getButton(page, 'Next month').waitFor();
  await captureScreen(page, 'documents/payslips-earlier-month');

  const { results } = await callApi(page, 'GET', '/payslips');
  const path = `/payslips/${results[0].id}`;
  await captureQueryStates(page, 'documents/payslip', { link: path, apiPath: path });

  await pressButton(page, 'View PDF');
  await getButton(page, 'Share').waitFor();
  await captureScreen(page, 'documents/payslip-pdf');
});

test('statements and proof of income', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'documents/statements', {
    link: '/statements',
    apiPath: '/statement',
  });
  await captureQueryStates(page, 'documents/income', {
    link: '/proof-of-income',
    apiPath: '/income',
  });
});

test('documents before the first payday', async ({ page }) => {
  await signInAsNewWorker(page, { fullName: LONG_NAME, balanceCents: 987_654_321 });
  await page.goto('/payslips');
  await getText(page, 'No payslips yet').waitFor();
  await captureScreen(page, 'documents/payslips-empty');

  await page.goto('/proof-of-income');
  await getFact(page, /^Name/).waitFor();
  await captureScreen(page, 'documents/income-long');

  await page.goto('/statements');
  await getFact(page, /^Closing balance/).waitFor();
  await captureScreen(page, 'documents/statements-long');
});

test('a first run in the console', async ({ page, openConsole }) => {
  const worker = await postDevTool(page, 'workers', { fullName: LONG_NAME, hasContract: false });
  const consolePage = await openConsole(worker.adminEmail);
  await importWeeklyContracts(consolePage, [worker, ...buildColleagues(2)]);
  await consolePage.goto(PAYROLL_PATH);
  await captureConsolePage(consolePage, 'payroll/runs-empty');

  await previewNextRun(consolePage);
  await captureConsolePage(consolePage, 'payroll/preview-funding-short');

  await recordDeposit(await openConsole(OPERATOR_EMAIL), worker.employerName, '5000');
  await consolePage.reload();
  await captureConsolePage(consolePage, 'payroll/preview');

  await consolePage.getByRole('link', { name: 'Confirm and pay' }).click();
  await consolePage.getByText('This cannot be undone').waitFor();
  await captureConsolePage(consolePage, 'payroll/confirm');
});
