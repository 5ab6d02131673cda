import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { showToast } from '@/store/toast.store';

import {
  type AutoWithdrawal,
  type AutoWithdrawalRun,
  type AutoWithdrawalTermsRequest,
  disableAutoWithdrawal,
  getAutoWithdrawal,
  listAutoWithdrawalRuns,
  saveAutoWithdrawal,
} from './generated';
import type { RequestOptions } from './httpClient';
import { type PagedQuery, usePagedQuery } from './pagination';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const autoWithdrawalQuery = queryOptions({
  queryKey: ['auto_withdrawal', 'rule'],
  queryFn: ({ signal }) => getAutoWithdrawal({ signal }),
  meta: PERSISTED,
});

export function useAutoWithdrawal(): UseQueryResult<AutoWithdrawal> {
  return useQuery(autoWithdrawalQuery);
}

export function useAutoWithdrawalRuns(): PagedQuery<AutoWithdrawalRun> {
  return usePagedQuery({
    queryKey: ['auto_withdrawal', 'runs'],
    fetchPage: (cursor, signal) => listAutoWithdrawalRuns({ cursor }, { signal }),
    meta: PERSISTED,
  });
}

export function useSaveAutoWithdrawal(): ApiMutation<AutoWithdrawal, AutoWithdrawalTermsRequest> {
  return useRuleMutation(saveAutoWithdrawal, t('autoWithdrawal:form.prompt'));
}

export function useDisableAutoWithdrawal(): ApiMutation<AutoWithdrawal> {
  return useRuleMutation(
    (_, options) => disableAutoWithdrawal(options),
    t('autoWithdrawal:disable.prompt'),
  );
}

function useRuleMutation<Variables>(
  request: (variables: Variables, options: RequestOptions) => Promise<AutoWithdrawal>,
  stepUpPrompt: string,
): ApiMutation<AutoWithdrawal, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    request,
    stepUpPrompt,
    invalidates: ['auto_withdrawal'],
    onSuccess: (result) => {
      queryClient.setQueryData(autoWithdrawalQuery.queryKey, result);
      showToast(t(result.rule ? 'autoWithdrawal:form.saved' : 'autoWithdrawal:disable.done'));
    },
  });
}
