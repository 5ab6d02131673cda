import { screen, waitFor } from '@testing-library/react-native';

import type { DeletionOverview } from '@/api/generated';
import { buildDeletionOverview } from '@/testing/fixtures/privacy';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint, mockOutage, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

const OPEN_REQUEST = { deletionStatus: 'requested', dueAt: '2027-01-15T12:00:00Z' } as const;

async function renderOverview(overrides?: Partial<DeletionOverview>) {
  mockEndpoint('get', '/me/deletion', buildDeletionOverview(overrides));
  await renderApp({ link: 'settings/delete' });
  await screen.findByText('What we erase');
}

it.each([
  ['balance', 'Withdraw my balance'],
  ['small_balance', 'Send the rest'],
  ['pending_withdrawal', 'Track my withdrawal'],
  ['pending_card_spend', 'See card payments'],
] as const)('replaces deletion with an action for the blocker %s', async (code, expectedAction) => {
  await renderOverview({ blockers: [{ code, amountCents: 500, reason: 'Money remains.' }] });

  expect(screen.getByRole('button', { name: expectedAction })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
});

it('lists what is still open', async () => {
  await renderOverview({
    ...OPEN_REQUEST,
    openContracts: [{ id: 'contract-1', role: 'Designer', employerName: 'Northwind Labs' }],
    insurancePlanName: 'Health Plus',
    unpaidExpenseCount: 2,
  });

  expect(screen.getByText('Designer at Northwind Labs')).toBeVisible();
  expect(screen.getByText('Health Plus')).toBeVisible();
  expect(screen.getByText('2 unpaid expenses')).toBeVisible();
});

it('shows the reason when the server refuses a confirmed request', async () => {
  mockRefusal('post', '/me/deletion', { reason: 'You still have $10.00 in your balance.' });
  await renderOverview();
  await pressButton('Delete my data');

  await pressButton('Confirm deletion');

  expect(await screen.findByText('You still have $10.00 in your balance.')).toBeVisible();
});

it('warns that an open request will lapse when money has arrived', async () => {
  await renderOverview({
    ...OPEN_REQUEST,
    blockers: [{ code: 'balance', amountCents: 5000, reason: 'Money remains.' }],
  });

  expect(screen.getByText(/Money has arrived since you asked/)).toBeVisible();
});

it('cancels an open request', async () => {
  await renderOverview(OPEN_REQUEST);
  mockEndpoint('delete', '/me/deletion', buildDeletionOverview());
  mockEndpoint('get', '/me/deletion', buildDeletionOverview());

  await pressButton('Cancel request');

  await screen.findByText(/Request cancelled/);
  expect(screen.queryByText('Requested')).toBeNull();
});

it('uses a new idempotency key after cancelling a request whose response was lost', async () => {
  await renderOverview();
  const lostRequests = mockOutage('post', '/me/deletion');
  mockEndpoint('delete', '/me/deletion', buildDeletionOverview());
  await pressButton('Delete my data');
  mockEndpoint('get', '/me/deletion', buildDeletionOverview(OPEN_REQUEST));
  await pressButton('Confirm deletion');
  await screen.findByText('Requested');
  mockEndpoint('get', '/me/deletion', buildDeletionOverview());
  await pressButton('Cancel request');
  const requests = mockEndpoint('post', '/me/deletion', buildDeletionOverview(OPEN_REQUEST));

  await pressButton('Delete my data');
  await pressButton('Confirm deletion');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].headers.get('Idempotency-Key')).not.toBe(
    lostRequests[0].headers.get('Idempotency-Key'),
  );
});
