import type { ExpenseFormValues } from '@/screens/expenses/expenseFormValues';
import type { TimeOffFormValues } from '@/screens/timeOff/timeOffRules';

/**
 * - `draft`: stays on the phone until the worker submits it.
 * - `queued`: is sent when the phone is online. The server does not have it.
 * - `unconfirmed`: was sent without an answer, so the server may have it. It cannot be edited or
 *   deleted, and is sent again unchanged until the server accepts or refuses it.
 */
type OutboxStatus = 'draft' | 'queued' | 'unconfirmed';

interface OutboxItemBase {
  /** Also the idempotency key. It outlives edits, so the server accepts one version at most. */
  id: string;
  userId: string;
  status: OutboxStatus;
  savedAt: number;
  /** Why the last attempt was refused, in words for the worker. */
  refusalReason?: string;
}

export interface ExpenseItem extends OutboxItemBase {
  kind: 'expense';
  values: ExpenseFormValues;
  /** `values.amount` as the API takes it, or empty if it is invalid. */
  decimalAmount: string;
  /** The expense on the server that this item resubmits. */
  expenseId?: string;
}

export interface TimeOffItem extends OutboxItemBase {
  kind: 'timeOff';
  values: TimeOffFormValues;
}

export type OutboxItem = ExpenseItem | TimeOffItem;

export function isOutboxItem(row: object): row is OutboxItem {
  return 'kind' in row;
}
