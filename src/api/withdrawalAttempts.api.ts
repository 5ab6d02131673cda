/**
 * A withdrawal is stored before it is sent and stays stored until the server accepts or refuses
 * it. After an unknown outcome, even across a restart, only that same request can be sent again.
 */
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { useUserId } from '@/store/auth.store';
import { formatCents } from '@/utils/money';

import { isRefusal } from './errors';
import { createWithdrawal, type Withdrawal } from './generated';
import { invalidateResources } from './resources';
import type { ApiMutation } from './useApiMutation';
import { useStepUp } from './useStepUp';

const UNCONFIRMED_QUERY_KEY = ['unconfirmedWithdrawal'];

export interface WithdrawalAttempt {
  idempotencyKey: string;
  quoteToken: string;
  sourceCents: number;
  destinationName: string;
}

function useStorageKey(): string {
  return `withdrawalAttempt.${useUserId()}`;
}

export function useUnconfirmedWithdrawal(): UseQueryResult<WithdrawalAttempt | null> {
  const { secureStorage } = useServices();
  const storageKey = useStorageKey();
  return useQuery({
    queryKey: UNCONFIRMED_QUERY_KEY,
    queryFn: async () => JSON.parse((await secureStorage.getItem(storageKey)) ?? 'null'),
    networkMode: 'always',
    staleTime: Infinity,
  });
}

export function useSendWithdrawal(): ApiMutation<Withdrawal, WithdrawalAttempt> {
  const { t } = useTranslation('withdrawals');
  const { secureStorage } = useServices();
  const storageKey = useStorageKey();
  const queryClient = useQueryClient();
  const requestStepUpToken = useStepUp();

  async function sendAttempt(attempt: WithdrawalAttempt): Promise<Withdrawal> {
    const { idempotencyKey, quoteToken, sourceCents } = attempt;
    const stepUpToken = await requestStepUpToken(
      t('review.confirmPrompt', { amount: formatCents(sourceCents) }),
    );
    await secureStorage.setItem(storageKey, JSON.stringify(attempt));
    try {
      const withdrawal = await createWithdrawal({ quoteToken }, { idempotencyKey, stepUpToken });
      await secureStorage.removeItem(storageKey);
      return withdrawal;
    } catch (error) {
      if (isRefusal(error)) {
        await secureStorage.removeItem(storageKey);
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: sendAttempt,
    onSettled: () => {
      invalidateResources(queryClient, ['wallet']);
      void queryClient.invalidateQueries({ queryKey: UNCONFIRMED_QUERY_KEY });
    },
  });
}
