import {
  callApi,
  confirmIdentity,
  getButton,
  getFact,
  getText,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import { OPERATOR_EMAIL, test } from '../support/fixtures';
import { captureConsolePage, captureQueryStates, captureScreen } from '../support/screenshots';

test('blocked deletion', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'privacy/blocked', {
    link: '/settings/delete',
    apiPath: '/me/deletion',
  });
});

test('deletion request', async ({ page, openConsole }) => {
  await signInAsNewWorker(page);
  await page.goto('/settings/delete');
  await getText(page, 'Still open').waitFor();
  await captureScreen(page, 'privacy/delete');
  await pressButton(page, 'Delete my data');
  await captureScreen(page, 'privacy/confirmation');
  await pressButton(page, 'Confirm deletion');
  await confirmIdentity(page);
  await getText(page, 'Requested').waitFor();
  await captureScreen(page, 'privacy/requested');

  const operatorPage = await openConsole(OPERATOR_EMAIL);
  await operatorPage.goto('/operations/privacy/deletionrequest/');
  await captureConsolePage(operatorPage, 'privacy/operations-requests');
});

test('closing withdrawal', async ({ page }) => {
  const { email } = await signInAsNewWorker(page, { balanceCents: 742 });
  await page.goto('/settings/delete');
  await getButton(page, 'Send the rest').waitFor();
  await captureScreen(page, 'privacy/small-balance');
  await pressButton(page, 'Send the rest');
  await getText(page, 'Where should it go?').waitFor();
  await captureScreen(page, 'privacy/closing-empty');
  await callApi(page, 'POST', '/destinations', {
    type: 'payoneer',
    currency: 'GBP',
    details: { email },
  });
  await page.goto('/settings/delete');
  await pressButton(page, 'Send the rest');
  await getFact(page, /^Fee/).waitFor();
  await captureScreen(page, 'privacy/closing');
});

test('data download', async ({ page }) => {
  await signInAsNewWorker(page);
  await page.goto('/settings/download');
  await getButton(page, 'Download').waitFor();
  await captureScreen(page, 'privacy/download');
});
