import { SERVER_URL } from '../support/addresses';
import {
  callApi,
  confirmIdentity,
  fillField,
  getButton,
  getText,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import {
  enterWithdrawalAmount,
  openReview,
  signInWithWiseDestination,
} from '../support/withdrawals';

test('destinations', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'withdrawals/choose', {
    link: '/withdraw',
    apiPath: '/destinations',
  });
  await captureQueryStates(page, 'withdrawals/destinations', {
    link: '/destinations',
    apiPath: '/destinations',
  });

  await getButton(page, /^Delete /)
    .first()
    .click();
  await captureScreen(page, 'withdrawals/destination-delete');

  await pressButton(page, 'Cancel');
  await getButton(page, /Verified$/)
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'withdrawals/destination-locked');

  await pressButton(page, 'Show details');
  await confirmIdentity(page);
  await getButton(page, 'Save destination').waitFor();
  await captureScreen(page, 'withdrawals/destination-edit');
});

test('new destination', async ({ page }) => {
  await signInAsNewWorker(page);
  await pressButton(page, 'Withdraw');
  await getText(page, 'No destinations yet').waitFor();
  await captureScreen(page, 'withdrawals/choose-empty');

  await pressButton(page, 'Add a destination');
  await getButton(page, /^Crypto wallet/).waitFor();
  await captureScreen(page, 'withdrawals/destination-types');

  await pressButton(page, /^Crypto wallet/);
  await captureScreen(page, 'withdrawals/destination-crypto');

  await pressButton(page, 'Change');
  await pressButton(page, /^Bank account/);
  await fillField(page, 'City', 'London');
  await pressButton(page, 'Save destination');
  await captureScreen(page, 'withdrawals/destination-invalid');

  await pressButton(page, 'Close');
  await captureScreen(page, 'withdrawals/destination-discard');
});

test('withdraw', async ({ page }) => {
  await page.clock.install();
  await signInWithWiseDestination(page, 481_860);
  await enterWithdrawalAmount(page, '5,000');
  await captureScreen(page, 'withdrawals/amount-invalid');

  await pressButton(page, '$500');
  await captureScreen(page, 'withdrawals/amount');

  await pressButton(page, /^Receive in/);
  await captureScreen(page, 'withdrawals/amount-currencies');

  await page.getByRole('radio', { name: 'AED' }).click();
  await page.getByRole('button', { name: 'Add a destination in AED' }).waitFor();
  await captureScreen(page, 'withdrawals/amount-other-currency');

  await pressButton(page, 'Close');
  await pressButton(page, 'Continue');
  await getText(page, 'You receive').waitFor();
  await captureScreen(page, 'withdrawals/review');

  await page.clock.fastForward(61_000);
  await pressButton(page, 'Confirm withdrawal');
  await captureScreen(page, 'withdrawals/review-expired');

  await page.getByRole('dialog').getByRole('button', { name: 'Get a new quote' }).click();
  await getText(page, 'Rate held for').waitFor();
  await pressButton(page, 'Confirm withdrawal');
  await confirmIdentity(page);
  await getText(page, 'On its way').waitFor();
  await captureScreen(page, 'withdrawals/result');

  await pressButton(page, 'View transaction');
  await getText(page, 'Processing').waitFor();
  await captureScreen(page, 'withdrawals/transaction');
});

test('unknown outcome', async ({ page }) => {
  await signInWithWiseDestination(page, 481_860);
  await openReview(page, '500');
  await page.route(`${SERVER_URL}/withdrawals`, (route) => route.abort());
  await pressButton(page, 'Confirm withdrawal');
  await confirmIdentity(page);
  await getButton(page, 'Check again').waitFor();
  await captureScreen(page, 'withdrawals/unconfirmed');
});

test('failed withdrawal', async ({ page }) => {
  await signInAsSeededWorker(page);
  const { results } = await callApi(page, 'GET', '/transactions?type=withdrawal&status=failed');
  await page.goto(`/transactions/${results[0].id}`);
  await getText(page, 'Related').waitFor();
  await captureScreen(page, 'withdrawals/transaction-failed');
});
