import { screen } from '@testing-library/react-native';

import type { Expense } from '@/api/generated';
import { buildExpense } from '@/testing/fixtures/expenses';
import { pressButton, selectOption } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

const REJECTED_EXPENSE = buildExpense({
  status: 'rejected',
  reviewerNote: 'Wrong currency.',
  receiptUri: '/expenses/expense-1/receipt',
});

async function openDetail(expense: Expense) {
  mockEndpoint('get', '/expenses/unreimbursed', [expense]);
  mockEndpoint('get', `/expenses/${expense.id}`, expense);
  await renderApp({ link: 'expenses' });
  await pressButton(/Café Lumen/);
}

it('groups the expenses by status', async () => {
  mockEndpoint('get', '/expenses/unreimbursed', [
    buildExpense({ id: 'submitted' }),
    REJECTED_EXPENSE,
  ]);
  mockEndpoint('get', '/expenses', {
    results: [buildExpense({ id: 'paid', status: 'reimbursed' })],
    next: null,
  });

  await renderApp({ link: 'expenses' });

  await screen.findByText('Reimbursed');
  const titles = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(titles).toEqual(['Expenses', 'Rejected', 'Submitted', 'Reimbursed']);
});

it('totals the submitted and the approved expenses', async () => {
  mockEndpoint('get', '/expenses/unreimbursed', [
    buildExpense({ id: 'lunch' }),
    buildExpense({ id: 'train', usdCents: 21_585 }),
    buildExpense({ id: 'plan', status: 'approved', usdCents: 9600, expectedPayDate: '2027-01-29' }),
    REJECTED_EXPENSE,
  ]);

  await renderApp({ link: 'expenses' });

  expect(await screen.findByLabelText('In review: $231.55')).toBeVisible();
  expect(screen.getByLabelText(/^Coming on Jan 29.*: \$96\.00$/)).toBeVisible();
});

it('opens a listed expense while offline', async () => {
  mockEndpoint('get', '/expenses/unreimbursed', [buildExpense()]);
  await renderApp({ link: 'expenses' });
  await screen.findByText('Café Lumen');
  setOnline(false);

  await pressButton(/Café Lumen/);

  expect(screen.getByLabelText('Exchange rate: $1 = £0.7900')).toBeVisible();
});

it.each(['submitted', 'approved', 'reimbursed'] as const)(
  'offers no change to a %s expense',
  async (status) => {
    await openDetail(buildExpense({ status }));

    await screen.findByLabelText('USD equivalent: $15.70');
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  },
);

it('resubmits a rejected expense and keeps its receipt', async () => {
  const resubmitted = buildExpense({ currency: 'EUR', usdCents: 1348 });
  const requests = mockEndpoint('post', '/expenses/expense-1/submit', resubmitted);
  await openDetail(REJECTED_EXPENSE);
  await pressButton('Edit and resubmit');

  await selectOption('Currency', /EUR/);
  await pressButton('Submit');

  await screen.findByText('Expense submitted');
  expect(requests).toMatchObject([{ body: { currency: 'EUR', removeReceipt: 'false' } }]);
});

it('lists a rejected expense with saved changes once, as a draft', async () => {
  await openDetail(REJECTED_EXPENSE);
  await pressButton('Edit and resubmit');

  await pressButton('Save draft');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Café Lumen/ })).toHaveTextContent(/Draft/);
});

it('treats the deletion of an already deleted expense as a success', async () => {
  mockRefusal('delete', '/expenses/expense-1', { code: 'not_found' }, 404);
  await openDetail(REJECTED_EXPENSE);

  await pressButton('Delete');
  await pressButton('Delete expense');

  expect(await screen.findByText('Expense deleted')).toBeVisible();
});

it('opens the receipt with zoom controls', async () => {
  await openDetail(REJECTED_EXPENSE);

  await pressButton('View receipt');

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeVisible();
});
