import { screen } from '@testing-library/react-native';

import type { AutoWithdrawal, AutoWithdrawalRule, AutoWithdrawalRun } from '@/api/generated';
import { buildDestination, PAYOUT_TERMS } from '@/testing/fixtures/withdrawals';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

const RULE: AutoWithdrawalRule = {
  destination: buildDestination(),
  mode: 'percentage',
  percentage: 60,
  fixedCents: null,
  createdAt: '2027-01-01T09:00:00Z',
};

function buildAutoWithdrawal(rule: AutoWithdrawalRule | null): AutoWithdrawal {
  return { rule, nextPremiumCents: 0, lastPayCents: 200_000, minimumCents: 1000 };
}

async function openAutoWithdraw(rule: AutoWithdrawalRule | null, runs: AutoWithdrawalRun[] = []) {
  mockEndpoint('get', '/auto-withdrawal', buildAutoWithdrawal(rule));
  mockEndpoint('get', '/auto-withdrawal/runs', { results: runs, next: null });
  mockEndpoint('get', '/destinations', [buildDestination()]);
  mockEndpoint('get', '/payout-methods', PAYOUT_TERMS);
  await renderApp({ link: 'auto-withdraw' });
}

it('saves a fixed amount in cents, with a step-up token', async () => {
  const requests = mockEndpoint('put', '/auto-withdrawal', buildAutoWithdrawal(RULE));
  await openAutoWithdraw(null);
  await pressButton('Set up auto-withdraw');
  await pressButton('Send to');
  await pressButton(/Wise · EUR/);
  await pressControl('radio', 'Fixed');
  await fillField('Amount in US dollars', '80,60');

  await pressButton('Turn on');
  await screen.findByText('Auto-withdraw saved');

  expect(requests.map(({ body, headers }) => [body, headers.get('X-Step-Up-Token')])).toEqual([
    [{ destinationId: 'destination-1', mode: 'fixed', fixedCents: 8060 }, 'step-up-token'],
  ]);
});

it('keeps the typed percentage after a refusal', async () => {
  mockRefusal('put', '/auto-withdrawal', { reason: 'We couldn’t find that destination.' });
  await openAutoWithdraw(RULE);
  await pressButton('Change');
  await fillField('Percentage of your pay', '35');

  await pressButton('Save changes');
  await screen.findByText('We couldn’t find that destination.');

  expect(screen.getByLabelText('Percentage of your pay')).toHaveDisplayValue('35');
});

it('blocks saving while offline', async () => {
  await openAutoWithdraw(RULE);
  await pressButton('Change');
  await screen.findByRole('button', { name: 'Send to: Wise · EUR' });

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

it('turns off after confirmation', async () => {
  const requests = mockEndpoint('delete', '/auto-withdrawal', buildAutoWithdrawal(null));
  await openAutoWithdraw(RULE);
  await pressButton('Turn off');

  await pressButton('Turn off auto-withdraw');
  await screen.findByText('Auto-withdraw is off');

  expect(requests).toHaveLength(1);
});

it('warns that the destination was deleted', async () => {
  await openAutoWithdraw({ ...RULE, destination: null });

  expect(await screen.findByText(/Your destination was deleted/)).toBeVisible();
});

it('shows why a run was skipped', async () => {
  const run: AutoWithdrawalRun = {
    id: 'run-1',
    credit: { id: 'credit-1', amountCents: 200_000, counterparty: 'Acme', status: 'completed' },
    withdrawal: null,
    reason: 'We had no current exchange rate for EUR.',
    createdAt: '2027-01-08T09:00:00Z',
  };

  await openAutoWithdraw(RULE, [run]);

  expect(await screen.findByText(run.reason)).toBeVisible();
});
