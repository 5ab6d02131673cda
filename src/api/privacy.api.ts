import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  cancelDeletion,
  type ClosingEstimate,
  type ClosingWithdrawalRequest,
  createClosingWithdrawal,
  type DeletionOverview,
  getClosingEstimate,
  getDeletionOverview,
  requestDeletion,
  type Withdrawal,
} from './generated';
import type { RequestOptions } from './httpClient';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

// The blockers follow the balance, so the overview is refetched with the wallet.
const OVERVIEW_QUERY_KEY = ['wallet', 'deletion'];

export function useDeletionOverview(options?: {
  enabled: boolean;
}): UseQueryResult<DeletionOverview> {
  return useQuery({
    queryKey: OVERVIEW_QUERY_KEY,
    queryFn: ({ signal }) => getDeletionOverview({ signal }),
    meta: PERSISTED,
    ...options,
  });
}

export function useRequestDeletion(): ApiMutation<DeletionOverview> {
  const { t } = useTranslation('privacy');
  return useDeletionMutation(requestDeletion, t('confirmation.prompt'));
}

export function useCancelDeletion(): ApiMutation<DeletionOverview> {
  return useDeletionMutation(cancelDeletion);
}

export function useClosingEstimate(
  destinationId: string | undefined,
): UseQueryResult<ClosingEstimate> {
  return useQuery({
    queryKey: ['wallet', 'closingEstimate', destinationId],
    queryFn: destinationId
      ? ({ signal }) => getClosingEstimate({ destinationId }, { signal })
      : skipToken,
    gcTime: 0,
  });
}

export function useCreateClosingWithdrawal(): ApiMutation<Withdrawal, ClosingWithdrawalRequest> {
  const { t } = useTranslation('privacy');
  return useApiMutation({
    request: createClosingWithdrawal,
    invalidates: ['wallet'],
    stepUpPrompt: t('closing.prompt'),
  });
}

function useDeletionMutation(
  request: (options: RequestOptions) => Promise<DeletionOverview>,
  stepUpPrompt?: string,
): ApiMutation<DeletionOverview> {
  const queryClient = useQueryClient();
  return useApiMutation<DeletionOverview>({
    request: (_variables, options) => request(options),
    stepUpPrompt,
    invalidates: ['session', 'wallet'],
    onSuccess: (overview) => queryClient.setQueryData(OVERVIEW_QUERY_KEY, overview),
  });
}
