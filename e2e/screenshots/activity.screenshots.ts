import {
  callApi,
  getButton,
  getText,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen, LONG_NAME } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue with Google').waitFor();
  await captureScreen(page, 'activity/sign-in');

  await page.context().setOffline(true);
  await pressButton(page, 'Continue with Google');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'activity/sign-in-error');
});

test('awaiting invitation', async ({ page }) => {
  await signInAsNewWorker(page, { hasContract: false });
  await captureQueryStates(page, 'activity/awaiting', { link: '/', apiPath: '/session' });
});

test('home', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'activity/home', { link: '/home', apiPath: '/home' });

  await pressButton(page, 'Hide balance');
  await captureScreen(page, 'activity/home-hidden');
});

test('home without transactions', async ({ page }) => {
  await signInAsNewWorker(page);
  await getText(page, 'No transactions yet').waitFor();
  await captureScreen(page, 'activity/home-empty');
});

test('home with a long name and a nine-digit amount', async ({ page }) => {
  await signInAsNewWorker(page, { fullName: LONG_NAME, balanceCents: 987_654_321 });
  await getText(page, 'Recent activity').waitFor();
  await captureScreen(page, 'activity/home-long');
});

test('transactions', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'activity/transactions', {
    link: '/transactions',
    apiPath: '/transactions',
  });

  await pressButton(page, 'All types');
  await captureScreen(page, 'activity/transactions-filter');

  await page.getByRole('radio', { name: 'Fee' }).click();
  await getText(page, 'Nothing matches').waitFor();
  await captureScreen(page, 'activity/transactions-no-matches');
});

test('transaction detail', async ({ page }) => {
  await signInAsSeededWorker(page);
  const { results } = await callApi(page, 'GET', '/transactions?type=payroll_in');
  const path = `/transactions/${results[0].id}`;
  await captureQueryStates(page, 'activity/detail-pay', { link: path, apiPath: path });
});
