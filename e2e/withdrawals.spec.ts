import { SERVER_URL } from './support/addresses';
import {
  callApi,
  confirmIdentity,
  fillField,
  getButton,
  getFact,
  getText,
  postDevTool,
  pressButton,
  selectOption,
  signInAsNewWorker,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  confirmWithdrawal,
  enterWithdrawalAmount,
  openReview,
  signInWithWiseDestination,
} from './support/withdrawals';

test('Acceptance 2: a $2,000 payroll credit shows as completed, with no fee', async ({ page }) => {
  const worker = await signInAsNewWorker(page);
  await expect(getFact(page, 'Available balance: $0.00')).toBeVisible();

  await postDevTool(page, 'payroll', { email: worker.email });
  await page.reload();

  await expect(getFact(page, 'Available balance: $2,000.00')).toBeVisible();
  await pressButton(page, /\+\$2,000\.00 Completed/);
  await expect(getFact(page, 'Fee: $0.00')).toBeVisible();
});

test('Acceptance 3: withdrawing $100 of $500 to Wise leaves $400', async ({ page }) => {
  await signInWithWiseDestination(page, 50_000);

  await openReview(page, '100');

  await expect(getText(page, '€91.54')).toBeVisible();
  await expect(getFact(page, 'Fee: −$0.50')).toBeVisible();
  await expect(getFact(page, 'Rate, with no markup: $1 = €0.9200')).toBeVisible();

  await confirmWithdrawal(page);

  await expect(getText(page, 'Your withdrawal is on its way to Wise')).toBeVisible();
  await expect(getText(page, 'Processing')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getFact(page, 'Available balance: $400.00')).toBeVisible();
});

test('Acceptance 4: confirming after 61 s prompts for a new quote and submits nothing', async ({
  page,
}) => {
  test.slow();
  await signInWithWiseDestination(page, 50_000);
  await openReview(page, '100');

  await page.waitForTimeout(61_000);
  await pressButton(page, 'Confirm withdrawal');

  await expect(page.getByRole('dialog', { name: 'This rate has expired' })).toBeVisible();
  expect((await callApi(page, 'GET', '/transactions?type=withdrawal')).results).toEqual([]);
});

test('Acceptance 5: $80 from a balance of $50 disables Continue', async ({ page }) => {
  await signInWithWiseDestination(page, 5000);

  await enterWithdrawalAmount(page, '80');

  await expect(getText(page, 'Amount exceeds balance of $50.00')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('a first withdrawal adds a bank account on the way', async ({ page }) => {
  await signInAsNewWorker(page, { balanceCents: 50_000, country: 'DE' });
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Add a destination');
  await pressButton(page, /^Bank account/);
  await selectOption(page, 'Currency', 'Euro');
  await fillField(page, 'IBAN', 'de89 3704 0044 0532 0130 00');
  await fillField(page, 'Street address', 'Torstraße 12');
  await fillField(page, 'City', 'Berlin');
  await fillField(page, 'Postal code', '10119');
  await pressButton(page, 'Save destination');
  await confirmIdentity(page);
  await pressButton(page, 'All');
  await pressButton(page, 'Continue');

  await confirmWithdrawal(page);

  await expect(getText(page, 'Your withdrawal is on its way to your bank')).toBeVisible();
});

test('a withdrawal whose response is lost is made once', async ({ page }) => {
  await signInWithWiseDestination(page, 50_000);
  await openReview(page, '100');
  await page.route(`${SERVER_URL}/withdrawals`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Confirm withdrawal');
  await confirmIdentity(page);
  await getButton(page, 'Check again').waitFor();
  await page.unrouteAll();
  await page.reload();

  await pressButton(page, 'Check again');
  await confirmIdentity(page);

  await expect(getText(page, 'On its way')).toBeVisible();
  expect((await callApi(page, 'GET', '/home')).wallet.availableCents).toBe(40_000);
});
