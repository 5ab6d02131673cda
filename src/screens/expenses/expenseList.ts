import type { Expense } from '@/api/generated';
import { type ExpenseItem, isOutboxItem, type OutboxItem } from '@/store/outboxItem';

const GROUP_ORDER = [
  'waiting',
  'draft',
  'rejected',
  'submitted',
  'approved',
  'reimbursed',
] as const;

export type ExpenseListRow = Expense | ExpenseItem;

interface ExpenseGroup {
  name: (typeof GROUP_ORDER)[number];
  items: ExpenseListRow[];
}

export interface ExpenseTotals {
  submittedCents: number;
  approvedCents: number;
  /** Set if all approved expenses have the same payday. */
  expectedPayDate: string | null;
}

/** An expense with unsent changes is listed once, as its outbox item. */
export function mergeExpenses(
  expenses: readonly Expense[],
  outboxItems: readonly OutboxItem[],
): ExpenseListRow[] {
  const items = outboxItems.filter((item) => item.kind === 'expense').reverse();
  const editedIds = new Set(items.map((item) => item.expenseId));
  return [...items, ...expenses.filter((expense) => !editedIds.has(expense.id))];
}

export function groupExpenses(rows: readonly ExpenseListRow[]): ExpenseGroup[] {
  return GROUP_ORDER.map((name) => ({
    name,
    items: rows.filter((row) => getGroupName(row) === name),
  }));
}

function getGroupName({ status }: ExpenseListRow): ExpenseGroup['name'] {
  return status === 'queued' || status === 'unconfirmed' ? 'waiting' : status;
}

export function sumExpenses(expenses: readonly Expense[]): ExpenseTotals {
  const submitted = expenses.filter((expense) => expense.status === 'submitted');
  const approved = expenses.filter((expense) => expense.status === 'approved');
  const [payDate = null, ...otherPayDates] = new Set(
    approved.map((expense) => expense.expectedPayDate),
  );
  return {
    submittedCents: sumUsdCents(submitted),
    approvedCents: sumUsdCents(approved),
    expectedPayDate: otherPayDates.length === 0 ? payDate : null,
  };
}

function sumUsdCents(expenses: readonly Expense[]): number {
  return expenses.reduce((total, expense) => total + (expense.usdCents ?? 0), 0);
}

export function hasDuplicate(
  rows: readonly ExpenseListRow[],
  { date, amount, currency }: Pick<Expense, 'date' | 'amount' | 'currency'>,
): boolean {
  return (
    amount !== '' &&
    rows
      .map((row) => (isOutboxItem(row) ? { ...row.values, amount: row.decimalAmount } : row))
      .some((row) => row.amount === amount && row.currency === currency && row.date === date)
  );
}
