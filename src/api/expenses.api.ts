import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { FileService } from '@/services/files';
import { createReceiptUpload } from '@/store/receiptFiles';

import { getInitialDataFromList, prependToCachedList, removeFromCachedList } from './cachedPages';
import { hasErrorCode } from './errors';
import {
  deleteExpense,
  type Expense,
  getExpense,
  listExpenses,
  listUnreimbursedExpenses,
  type PaginatedExpenseList,
  readReceipt,
  type ReceiptReading,
} from './generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { PERSISTED } from './queryCache';
import { invalidateResources } from './resources';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const LIST_KEY = ['expenses', 'list'];
const DETAIL_KEY = ['expenses', 'detail'];

/** The first page has every unreimbursed expense. Only reimbursed ones are paginated. */
export function useExpenses(): PagedQuery<Expense> {
  return usePagedQuery({ queryKey: LIST_KEY, fetchPage: fetchExpensePage, meta: PERSISTED });
}

async function fetchExpensePage(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<PaginatedExpenseList> {
  const [unreimbursed, page] = await Promise.all([
    cursor ? [] : listUnreimbursedExpenses({ signal }),
    listExpenses({ status: 'reimbursed', cursor }, { signal }),
  ]);
  // An expense that is paid between the two reads is in both responses.
  const reimbursedIds = new Set(page.results.map((expense) => expense.id));
  const otherExpenses = unreimbursed.filter((expense) => !reimbursedIds.has(expense.id));
  return { ...page, results: [...otherExpenses, ...page.results] };
}

export function useExpense(expenseId: string): UseQueryResult<Expense> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...DETAIL_KEY, expenseId],
    queryFn: ({ signal }) => getExpense(expenseId, { signal }),
    meta: PERSISTED,
    ...getInitialDataFromList<Expense>(queryClient, LIST_KEY, expenseId),
  });
}

export function useDeleteExpense(onDeleted: () => void): ApiMutation<void, string> {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: (expenseId: string) =>
      deleteExpense(expenseId).catch((error: unknown) => {
        // A retry after a lost response finds the expense already deleted.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }),
    invalidates: ['expenses'],
    onSuccess: (_result, expenseId) => {
      removeFromCachedList(queryClient, LIST_KEY, expenseId);
      queryClient.removeQueries({ queryKey: [...DETAIL_KEY, expenseId] });
      onDeleted();
    },
  });
}

export function cacheSubmittedExpense(queryClient: QueryClient, expense: Expense): void {
  queryClient.setQueryData([...DETAIL_KEY, expense.id], expense);
  prependToCachedList(queryClient, LIST_KEY, expense);
  invalidateResources(queryClient, ['expenses']);
}

export async function readReceiptFile(
  files: FileService,
  path: string,
  signal: AbortSignal,
): Promise<ReceiptReading> {
  return readReceipt({ image: await createReceiptUpload(files, path) }, { signal });
}
