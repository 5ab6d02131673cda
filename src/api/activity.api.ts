import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getHome,
  getTransaction,
  type Home,
  listTransactions,
  type ListTransactionsParams,
  type Transaction,
  type TransactionDetail,
} from './generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { PERSISTED } from './queryCache';

type TransactionFilters = Omit<ListTransactionsParams, 'cursor'>;

export function useHome(): UseQueryResult<Home> {
  return useQuery({
    queryKey: ['wallet', 'home'],
    queryFn: ({ signal }) => getHome({ signal }),
    meta: PERSISTED,
  });
}

export function useTransactions(filters: TransactionFilters): PagedQuery<Transaction> {
  return usePagedQuery({
    queryKey: ['wallet', 'transactions', filters],
    fetchPage: (cursor, signal) => listTransactions({ ...filters, cursor }, { signal }),
    // There is no bound on the number of searches, so their results are not kept.
    ...(filters.search ? { gcTime: 0 } : { meta: PERSISTED }),
  });
}

export function useTransaction(transactionId: string): UseQueryResult<TransactionDetail> {
  return useQuery({
    queryKey: ['wallet', 'transaction', transactionId],
    queryFn: ({ signal }) => getTransaction(transactionId, { signal }),
    meta: PERSISTED,
  });
}
