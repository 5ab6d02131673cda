import {
  callApi,
  confirmIdentity,
  fillField,
  getButton,
  getText,
  pressButton,
} from '../support/app';
import { choosePercentageForWise, runPayday } from '../support/autoWithdrawal';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { signInWithWiseDestination } from '../support/withdrawals';

test('auto-withdraw', async ({ page }) => {
  const worker = await signInWithWiseDestination(page, 200_000);
  await page.goto('/auto-withdraw');
  await getButton(page, 'Set up auto-withdraw').waitFor();
  await captureScreen(page, 'autoWithdrawal/off');

  await pressButton(page, 'Set up auto-withdraw');
  await page.getByRole('radio', { name: 'Fixed' }).click();
  await fillField(page, 'Amount in US dollars', '5');
  await pressButton(page, 'Turn on');
  await getText(page, 'Choose where to send your pay.').waitFor();
  await captureScreen(page, 'autoWithdrawal/form-invalid');

  await pressButton(page, /^Send to/);
  await captureScreen(page, 'autoWithdrawal/destinations');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await choosePercentageForWise(page, '75%');
  await captureScreen(page, 'autoWithdrawal/form');

  await pressButton(page, 'Turn on');
  await confirmIdentity(page);
  await getText(page, 'Ready for payday').waitFor();
  await captureScreen(page, 'autoWithdrawal/turned-on');

  await runPayday(page, worker);
  await captureQueryStates(page, 'autoWithdrawal/on', {
    link: '/auto-withdraw',
    apiPath: '/auto-withdrawal',
  });

  await pressButton(page, 'Turn off');
  await captureScreen(page, 'autoWithdrawal/turn-off');
});

test('auto-withdraw without a destination', async ({ page }) => {
  const worker = await signInWithWiseDestination(page, 0);
  const [{ id }] = await callApi(page, 'GET', '/destinations');
  const terms = { destinationId: id, mode: 'fixed', fixedCents: 987_654_321 };
  await callApi(page, 'PUT', '/auto-withdrawal', terms);
  await callApi(page, 'DELETE', `/destinations/${id}`);
  await runPayday(page, worker);
  await page.goto('/auto-withdraw');
  await getText(page, 'Skipped').waitFor();
  await captureScreen(page, 'autoWithdrawal/skipped');

  await pressButton(page, 'Change');
  await getButton(page, /^Add/).waitFor();
  await captureScreen(page, 'autoWithdrawal/form-no-destination');
});
