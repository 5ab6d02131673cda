import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { TransactionDetail } from '@/api/generated';
import { createDeferred } from '@/testing/deferred';
import { getLatestSocket } from '@/testing/fakes/webSocket';
import { buildTransaction } from '@/testing/fixtures/activity';
import { buildWithdrawal } from '@/testing/fixtures/withdrawals';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { API_URL, mockEndpoint, mockServer } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

async function openDetail(overrides: Partial<TransactionDetail>) {
  mockEndpoint<TransactionDetail>('get', '/transactions/transaction-1', {
    ...buildTransaction(),
    feeCents: 0,
    timeline: [],
    withdrawal: null,
    cardSpend: null,
    payslipId: null,
    original: null,
    refunds: [],
    ...overrides,
  });
  await renderApp({ link: 'transactions/transaction-1' });
}

it('groups transactions by day', async () => {
  const results = ['2025-03-02T12:10', '2025-03-02T12:00', '2025-03-01T12:00'].map((createdAt) =>
    buildTransaction({ id: createdAt, createdAt }),
  );
  mockEndpoint('get', '/transactions', { results, next: null });

  await renderApp({ link: 'transactions' });

  expect(await screen.findAllByRole('heading', { name: /2025/ })).toHaveLength(2);
});

it('completes a running refetch before it loads the next page', async () => {
  const cachedPage = { results: [buildTransaction({ status: 'pending' })], next: 'cursor-2' };
  mockEndpoint('get', '/transactions', cachedPage);
  await renderApp({ link: 'transactions' });
  await screen.findByText('Pending');
  const firstPageResponse = createDeferred<Response>();
  const requestFirstPage = jest.fn(() => firstPageResponse.promise);
  mockServer.use(
    http.get(`${API_URL}/transactions`, ({ request }) =>
      request.url.includes('cursor')
        ? HttpResponse.json({ results: [], next: null })
        : requestFirstPage(),
    ),
  );
  act(() => getLatestSocket().emitMessage({ type: 'changed', resources: ['wallet'] }));
  await waitFor(() => expect(requestFirstPage).toHaveBeenCalled());

  fireEvent(screen.getByText('Pending'), 'endReached');
  firstPageResponse.resolve(HttpResponse.json({ ...cachedPage, results: [buildTransaction()] }));

  expect(await screen.findByText('Completed')).toBeVisible();
});

it('sends the chosen status as a filter', async () => {
  const requests = mockEndpoint('get', '/transactions', { results: [], next: null });
  await renderApp({ link: 'transactions' });
  await pressButton('All statuses');

  await pressControl('radio', 'Failed');

  await screen.findByText('Nothing matches');
  expect(requests.at(-1).url.search).toBe('?status=failed');
});

it('sends the trimmed search text', async () => {
  const requests = mockEndpoint('get', '/transactions', { results: [], next: null });
  await renderApp({ link: 'transactions' });

  await fillField('Search by name', ' lumen ');

  await waitFor(() => expect(requests.at(-1).url.search).toBe('?search=lumen'));
});

it('shows the expected date of the upcoming timeline step', async () => {
  await openDetail({
    timeline: [{ title: 'Arrives', state: 'upcoming', occurredAt: null, expectedOn: '2027-01-11' }],
  });

  expect(await screen.findByText('Expected by Monday, January 11')).toBeVisible();
});

it('gives the reference and the support address for an overdue withdrawal', async () => {
  await openDetail({ withdrawal: buildWithdrawal({ isOverdue: true }) });

  expect(
    await screen.findByText(/support@fernpay.example with the reference FP-7K2M-94QD/),
  ).toBeVisible();
});
