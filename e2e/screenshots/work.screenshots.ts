import { SERVER_URL } from '../support/addresses';
import {
  callApi,
  confirmIdentity,
  fillField,
  getButton,
  getText,
  postDevTool,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from '../support/screenshots';

test('work tab, contracts and pay details', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'work/tab', { link: '/work', apiPath: '/contracts' });
  await captureQueryStates(page, 'work/contracts', { link: '/contracts', apiPath: '/contracts' });
  for (const { id, status } of await callApi(page, 'GET', '/contracts')) {
    await page.goto(`/contracts/${id}`);
    await getText(page, 'Terms').waitFor();
    await captureScreen(page, `work/contract-${status}`);
    await pressButton(page, /^Pay details/);
    await captureScreen(page, `work/pay-${status}`);
  }
});

test('contract with long names and a nine-digit amount', async ({ page }) => {
  await signInAsSeededWorker(page);
  const contract = (await callApi(page, 'GET', '/contracts')).at(-1);
  const pay = { payCurrency: 'IDR', monthlySalary: '987654071.00', totalMonthly: '987654321.00' };
  const longContract = {
    ...contract,
    role: 'Principal site reliability engineer, APAC',
    employerName: 'Featherstonehaugh International Holdings',
    payCurrency: pay.payCurrency,
    employment: { ...contract.employment, ...pay },
  };
  await page.route(`${SERVER_URL}/contracts`, (route) => route.fulfill({ json: [longContract] }));
  await page.goto('/work');
  await getText(page, longContract.role).waitFor();
  await captureScreen(page, 'work/tab-long');
  await pressButton(page, /Pay details$/);
  await captureScreen(page, 'work/pay-long');
});

test('signing', async ({ page }) => {
  const { email, fullName } = await signInAsNewWorker(page);
  const offer = await postDevTool(page, 'contracts/offer', { email });
  await page.goto(`/contracts/${offer.id}`);
  await pressButton(page, 'Decline');
  await captureScreen(page, 'work/decline');
  await pressButton(page, 'Cancel');

  await page.route(`${SERVER_URL}/contracts/*/document?*`, () => {}, { times: 1 });
  await pressButton(page, 'Read and sign');
  await captureScreen(page, 'work/pdf-loading');
  await page.goto(`/contracts/${offer.id}`);
  await pressButton(page, 'Read and sign');
  await getButton(page, 'Continue to sign').waitFor();
  await captureScreen(page, 'work/pdf');

  await pressButton(page, 'Continue to sign');
  await fillField(page, 'Full name', fullName);
  await captureScreen(page, 'work/sign');
  await pressButton(page, 'Sign contract');
  await confirmIdentity(page);
  await getText(page, 'Contract signed').waitFor();
  await captureScreen(page, 'work/signed');
  await pressButton(page, 'Done');
  await getText(page, /SHA-256/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'work/signature');
});

test('email confirmation', async ({ page }) => {
  const { email } = await signInAsNewWorker(page, { hasContract: false });
  const { token } = await postDevTool(page, 'contracts/unconfirm-email', { email });
  await page.goto('/confirm-email/invalid');
  await getButton(page, 'Email me a link').waitFor();
  await captureScreen(page, 'work/email-refused');
  await page.goto(`/confirm-email/${token}`);
  await getText(page, 'Email confirmed').waitFor();
  await captureScreen(page, 'work/email-confirmed');
  await page.goto(`${SERVER_URL}/confirm-email?token=${token}`);
  await captureScreen(page, 'work/email-page');
});
