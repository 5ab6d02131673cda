import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isRefusal } from '@/api/errors';
import { useSendWithdrawal, type WithdrawalAttempt } from '@/api/withdrawalAttempts.api';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/store/toast.store';
import { formatCents } from '@/utils/money';

import { useShowResult } from './useShowResult';

export function UnconfirmedWithdrawalScreen({
  attempt,
}: {
  attempt: WithdrawalAttempt;
}): ReactNode {
  const { t } = useTranslation('withdrawals');
  const sendWithdrawal = useSendWithdrawal();
  const showResult = useShowResult();

  function reportRefusal(error: Error): void {
    // A refused step-up says nothing about the earlier attempt.
    if (isRefusal(error) && !hasErrorCode(error, 'step_up_required')) {
      showToast(t('unconfirmed.notSent'), 'danger');
    }
  }

  return (
    <ScrollScreen
      header={t('title')}
      footer={
        <SubmitButton
          label={t('unconfirmed.retry')}
          isLoading={sendWithdrawal.isPending}
          error={sendWithdrawal.error}
          onPress={() =>
            sendWithdrawal.mutate(attempt, { onSuccess: showResult, onError: reportRefusal })
          }
        />
      }
    >
      <EmptyState
        icon="help-circle-outline"
        title={t('unconfirmed.title')}
        message={t('unconfirmed.message', {
          amount: formatCents(attempt.sourceCents),
          name: attempt.destinationName,
        })}
      />
    </ScrollScreen>
  );
}
