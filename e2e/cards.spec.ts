import {
  confirmIdentity,
  fillField,
  getButton,
  getText,
  openTab,
  postDevTool,
  pressButton,
  signInAsNewWorker,
} from './support/app';
import {
  markCardOrder,
  showPhysicalCard,
  submitActivation,
  submitCardOrder,
} from './support/cards';
import { expect, OPERATOR_EMAIL, test } from './support/fixtures';

const CARD_NUMBER = /^\d{4} \d{4} \d{4} \d{4}$/;

test('Acceptance 6: a frozen card declines a spend and shows Frozen', async ({ page }) => {
  const { email } = await signInAsNewWorker(page, { balanceCents: 10_000 });
  await openTab(page, 'Cards');
  await pressButton(page, 'Freeze');
  await getButton(page, 'Unfreeze').waitFor();

  const decision = await postDevTool(page, 'card-spends', { email, amountMinor: 1240 });

  expect(decision).toMatchObject({ approved: false, declineCode: 'frozen' });
  await page.reload();
  await expect(getText(page, 'Frozen')).toBeVisible();
  await expect(getButton(page, /Café Lumen/)).toContainText('The card was frozen');
});

test('a revealed number is in no storage of the app', async ({ page }) => {
  await signInAsNewWorker(page);
  await openTab(page, 'Cards');
  await pressButton(page, 'Show details');
  await confirmIdentity(page);
  const number = (await getText(page, CARD_NUMBER).innerText()).replaceAll(' ', '');
  const readStorage = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

  await pressButton(page, 'Freeze');

  await expect.poll(readStorage).toContain('frozen');
  expect(await readStorage()).not.toContain(number);
});

test('a replacement card keeps the limit and the total of the month', async ({ page }) => {
  const { email } = await signInAsNewWorker(page, { balanceCents: 50_000 });
  await openTab(page, 'Cards');
  await pressButton(page, 'Set limit');
  await fillField(page, 'Limit in USD', '100');
  await pressButton(page, 'Save limit');
  await getText(page, 'of $100.00').waitFor();
  await postDevTool(page, 'card-spends', { email, amountMinor: 6000 });

  await pressButton(page, /Report lost or stolen/);
  await pressButton(page, 'Cancel and replace');
  await confirmIdentity(page);

  await getText(page, 'Your new card is ready').waitFor();
  const decision = await postDevTool(page, 'card-spends', { email, amountMinor: 4001 });
  expect(decision.declineCode).toBe('limit_exceeded');
});

test('an ordered card pays with its PIN once it is shipped and activated', async ({
  page,
  openConsole,
}) => {
  const { email } = await signInAsNewWorker(page, { balanceCents: 10_000 });
  await openTab(page, 'Cards');
  await showPhysicalCard(page);
  await pressButton(page, 'Order for free');
  await submitCardOrder(page);
  await getText(page, 'Card ordered').waitFor();
  const last4 = await markCardOrder(await openConsole(OPERATOR_EMAIL), email, 'Mark shipped');
  await pressButton(page, 'Done');
  await pressButton(page, 'Already arrived? Activate it');
  await submitActivation(page, last4, '4071');
  await getText(page, 'Your card is ready').waitFor();

  const spend = { email, kind: 'physical', pin: '4071', amountMinor: 1240, currency: 'GBP' };
  const decision = await postDevTool(page, 'card-spends', spend);

  expect(decision).toMatchObject({ approved: true, amountCents: 1570 });
});
