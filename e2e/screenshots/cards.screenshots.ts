import { SERVER_URL } from '../support/addresses';
import {
  callApi,
  confirmIdentity,
  fillField,
  getButton,
  getText,
  openTab,
  postDevTool,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import {
  fillPins,
  markCardOrder,
  showPhysicalCard,
  submitActivation,
  submitCardOrder,
} from '../support/cards';
import { OPERATOR_EMAIL, test } from '../support/fixtures';
import {
  captureConsolePage,
  captureQueryStates,
  captureScreen,
  LONG_NAME,
} from '../support/screenshots';

test('cards', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'cards/virtual', { link: '/cards', apiPath: '/cards' });
  await pressButton(page, 'Show details');
  await confirmIdentity(page);
  await getButton(page, 'Hide details').waitFor();
  await captureScreen(page, 'cards/revealed');
  await pressButton(page, 'Set limit');
  await captureScreen(page, 'cards/limit');
  await fillField(page, 'Limit in USD', 'a lot');
  await pressButton(page, 'Save limit');
  await captureScreen(page, 'cards/limit-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, /Report lost or stolen/);
  await captureScreen(page, 'cards/replace-virtual');
  await pressButton(page, 'Keep this card');

  await page.reload();
  await showPhysicalCard(page);
  await getButton(page, /Greenmart/)
    .first()
    .waitFor();
  await captureScreen(page, 'cards/physical');
  await pressButton(page, 'Change PIN');
  await captureScreen(page, 'cards/change-pin');
  await pressButton(page, 'Close');
  await pressButton(page, /Report lost or stolen/);
  await captureScreen(page, 'cards/replace-confirmation');
  await pressButton(page, 'Continue to address');
  await captureScreen(page, 'cards/replace-address');
});

test('no card', async ({ page }) => {
  await signInAsNewWorker(page);
  await page.route(`${SERVER_URL}/cards`, (route) => route.fulfill({ json: [] }));
  await openTab(page, 'Cards');
  await getText(page, 'No card yet').waitFor();
  await captureScreen(page, 'cards/empty');
});

test('frozen card with a long name, at a high limit', async ({ page }) => {
  const { email } = await signInAsNewWorker(page, {
    fullName: LONG_NAME,
    balanceCents: 987_654_321,
  });
  const [card] = await callApi(page, 'GET', '/cards');
  await callApi(page, 'POST', `/cards/${card.id}/limit`, { limitMonthlyCents: 100_000_000 });
  await postDevTool(page, 'card-spends', { email, amountMinor: 100_000_000 });
  await callApi(page, 'POST', `/cards/${card.id}/freeze`);
  await openTab(page, 'Cards');
  await getText(page, 'Frozen').waitFor();
  await captureScreen(page, 'cards/frozen');
});

test('physical card, from order to replacement', async ({ page, openConsole }) => {
  const { email } = await signInAsNewWorker(page);
  const operatorPage = await openConsole(OPERATOR_EMAIL);
  await openTab(page, 'Cards');
  await getText(page, 'No payments yet').waitFor();
  await captureScreen(page, 'cards/unused');
  await showPhysicalCard(page);
  await captureScreen(page, 'cards/offer');
  await pressButton(page, 'Order for free');
  await captureScreen(page, 'cards/order');
  await pressButton(page, 'Order card');
  await captureScreen(page, 'cards/order-invalid');
  await submitCardOrder(page);
  await getText(page, 'Card ordered').waitFor();
  await captureScreen(page, 'cards/order-done');
  await pressButton(page, 'Done');
  await captureScreen(page, 'cards/ordered');
  await operatorPage.goto('/operations/cards/card/');
  await captureConsolePage(operatorPage, 'cards/operations-queue');

  const last4 = await markCardOrder(operatorPage, email, 'Mark shipped');
  await page.reload();
  await showPhysicalCard(page);
  await getText(page, 'On its way').waitFor();
  await captureScreen(page, 'cards/shipped');
  await markCardOrder(operatorPage, email, 'Mark delivered');
  await page.reload();
  await showPhysicalCard(page);
  await getText(page, 'Ready to activate').waitFor();
  await captureScreen(page, 'cards/delivered');
  await pressButton(page, 'Activate card');
  await submitActivation(page, last4 === '0000' ? '0001' : '0000', '4071');
  await getText(page, /attempts left/).waitFor();
  await captureScreen(page, 'cards/activation-refused');

  await submitActivation(page, last4, '4071');
  await getText(page, 'Your card is ready').waitFor();
  await captureScreen(page, 'cards/activated');

  await pressButton(page, 'Done');
  await pressButton(page, 'Change PIN');
  await fillPins(page, '8265');
  await pressButton(page, 'Save PIN');
  await confirmIdentity(page);
  await getText(page, 'PIN changed').waitFor();
  await captureScreen(page, 'cards/pin-changed');

  await pressButton(page, 'Done');
  await pressButton(page, /Report lost or stolen/);
  await pressButton(page, 'Continue to address');
  await pressButton(page, 'Cancel and replace');
  await confirmIdentity(page);
  await getText(page, 'New card ordered').waitFor();
  await captureScreen(page, 'cards/replaced');
});
