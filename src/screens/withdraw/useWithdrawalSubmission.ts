import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useSendWithdrawal, useUnconfirmedWithdrawal } from '@/api/withdrawalAttempts.api';

import { useShowResult } from './useShowResult';

/** Sends a withdrawal from the review step, and leaves that step according to the outcome. */
export function useWithdrawalSubmission(): ReturnType<typeof useSendWithdrawal> {
  const navigation = useNavigation();
  const submission = useSendWithdrawal();
  const isOutcomeUnknown = Boolean(useUnconfirmedWithdrawal().data) && !submission.isPending;
  const showResult = useEffectEvent(useShowResult());
  const withdrawal = submission.data;

  // Going back during the request would allow a second withdrawal before the first is known.
  usePreventRemove(submission.isPending, () => {});

  useEffect(() => {
    if (withdrawal) {
      showResult(withdrawal);
    } else if (isOutcomeUnknown) {
      navigation.dispatch(StackActions.popTo('Withdraw'));
    }
  }, [withdrawal, isOutcomeUnknown, navigation]);

  return submission;
}
