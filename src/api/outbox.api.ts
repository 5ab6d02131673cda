import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { useServices } from '@/services';
import type { FileService } from '@/services/files';
import { getAuthSession } from '@/store/auth.store';
import { findOutboxItem, removeOutboxItem, saveOutboxItem } from '@/store/outbox.store';
import type { ExpenseItem, OutboxItem } from '@/store/outboxItem';
import { createReceiptUpload, RECEIPT_MISSING_CODE } from '@/store/receiptFiles';

import { ApiError, isRefusal } from './errors';
import { cacheSubmittedExpense } from './expenses.api';
import { createExpense, type Expense, requestTimeOff, resubmitExpense } from './generated';
import type { RequestOptions } from './httpClient';
import { cacheSubmittedTimeOff } from './timeOff.api';

const UPLOAD_TIMEOUT_MS = 90_000;
const CONTENT_TOO_LARGE_STATUS = 413;

type Delivery =
  | { outcome: 'accepted'; serverId: string }
  | { outcome: 'refused'; error: ApiError }
  | { outcome: 'unknown'; hasResponse: boolean }
  | { outcome: 'skipped' };

/** Returns a function that sends an outbox item. All calls run one at a time, in order. */
export function useSendOutboxItem(): (itemId: string) => Promise<Delivery> {
  const queryClient = useQueryClient();
  const { files } = useServices();
  return useMutation({
    scope: { id: 'outbox' },
    mutationFn: (itemId: string) => deliverItem(itemId, files, queryClient),
  }).mutateAsync;
}

async function deliverItem(
  itemId: string,
  files: FileService,
  queryClient: QueryClient,
): Promise<Delivery> {
  const item = findOutboxItem(itemId);
  if (!item || item.status === 'draft') {
    return { outcome: 'skipped' };
  }
  try {
    // This status is on disk before the request starts, in case the app is killed during it.
    await saveOutboxItem({ ...item, status: 'unconfirmed' });
    const serverId = await submitItem(item, files, queryClient);
    await removeOutboxItem(item);
    return { outcome: 'accepted', serverId };
  } catch (error) {
    const refusal = toRefusal(error);
    if (!refusal) {
      return {
        outcome: 'unknown',
        hasResponse: error instanceof ApiError && error.status !== null,
      };
    }
    await saveOutboxItem({ ...item, status: 'draft', refusalReason: refusal.reason });
    return { outcome: 'refused', error: refusal };
  }
}

async function submitItem(
  item: OutboxItem,
  files: FileService,
  queryClient: QueryClient,
): Promise<string> {
  if (item.kind === 'expense') {
    const expense = await submitExpense(item, files);
    cacheSubmittedExpense(queryClient, expense);
    return expense.id;
  }
  const timeOff = await requestTimeOff(item.values, buildRequestOptions(item));
  cacheSubmittedTimeOff(queryClient, timeOff);
  return timeOff.id;
}

async function submitExpense(item: ExpenseItem, files: FileService): Promise<Expense> {
  const { contractId, merchant, date, currency, category, note, receipt, ocrConfidence } =
    item.values;
  const upload =
    receipt?.location === 'phone' ? await createReceiptUpload(files, receipt.path) : undefined;
  const details = { merchant, date, currency, category, note, ocrConfidence };
  const body = { ...details, amount: item.decimalAmount, receipt: upload };
  const options = { ...buildRequestOptions(item), timeout: upload && UPLOAD_TIMEOUT_MS };
  return item.expenseId
    ? resubmitExpense(item.expenseId, { ...body, removeReceipt: !receipt }, options)
    : createExpense({ ...body, contractId }, options);
}

function buildRequestOptions(item: OutboxItem): RequestOptions {
  // The request takes the token of the current session, which may have changed during an await.
  if (getAuthSession()?.userId !== item.userId) {
    throw new Error(`The owner of outbox item ${item.id} is not signed in`);
  }
  return { idempotencyKey: item.id };
}

/** Returns the error to show if sending the same item again cannot succeed. */
function toRefusal(error: unknown): ApiError | undefined {
  if (!(error instanceof ApiError)) {
    return undefined;
  }
  if (error.status === CONTENT_TOO_LARGE_STATUS) {
    return new ApiError({ code: 'image_too_large', reason: t('expenses:receipt.tooLarge') });
  }
  return error.code === RECEIPT_MISSING_CODE || isRefusal(error) ? error : undefined;
}
