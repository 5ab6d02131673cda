import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { showToast } from '@/store/toast.store';

import {
  addDependent,
  buyPolicy,
  cancelPolicy,
  type InsurancePlan,
  listInsurancePlans,
  listPolicies,
  type NewDependentRequest,
  payOverduePremium,
  type Policy,
  type PolicyOrderRequest,
  type PolicyPurchaseRequest,
  type PolicyQuote,
  quotePolicy,
  removeDependent,
  resumePolicy,
} from './generated';
import type { RequestOptions } from './httpClient';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const latestPolicyQuery = queryOptions({
  queryKey: ['insurance', 'policy'],
  queryFn: async ({ signal }) => (await listPolicies({ signal }))[0] ?? null,
  meta: PERSISTED,
});

/** The worker's newest policy, which may have ended, or null if they never had one. */
export function useLatestPolicy(): UseQueryResult<Policy | null> {
  return useQuery(latestPolicyQuery);
}

export function useInsurancePlans(): UseQueryResult<InsurancePlan[]> {
  return useQuery({
    queryKey: ['insurance', 'plans'],
    queryFn: ({ signal }) => listInsurancePlans({ signal }),
    meta: PERSISTED,
  });
}

export function usePolicyQuote(order: PolicyOrderRequest): UseQueryResult<PolicyQuote> {
  return useQuery({
    // The quote holds the balance, so it is refetched with the wallet.
    queryKey: ['wallet', 'policyQuote', order],
    queryFn: ({ signal }) => quotePolicy(order, { signal }),
    gcTime: 0,
  });
}

export function useBuyPolicy(): ApiMutation<Policy, PolicyPurchaseRequest> {
  return usePolicyMutation(buyPolicy);
}

export function useCancelPolicy(policyId: string): ApiMutation<Policy> {
  return usePolicyMutation(
    (_, options) => cancelPolicy(policyId, options),
    t('insurance:cancel.done'),
  );
}

export function useResumePolicy(policyId: string): ApiMutation<Policy> {
  return usePolicyMutation(
    (_, options) => resumePolicy(policyId, options),
    t('insurance:cancel.undone'),
  );
}

export function usePayOverduePremium(policyId: string): ApiMutation<Policy> {
  return usePolicyMutation(
    (_, options) => payOverduePremium(policyId, options),
    t('insurance:policy.paid'),
  );
}

export function useAddDependent(policyId: string): ApiMutation<Policy, NewDependentRequest> {
  return usePolicyMutation((dependent, options) => addDependent(policyId, dependent, options));
}

export function useRemoveDependent(policyId: string, dependentId: string): ApiMutation<Policy> {
  return usePolicyMutation(
    (_, options) => removeDependent(policyId, dependentId, options),
    t('insurance:remove.done'),
  );
}

function usePolicyMutation<Variables>(
  request: (variables: Variables, options: RequestOptions) => Promise<Policy>,
  successMessage?: string,
): ApiMutation<Policy, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    request,
    invalidates: ['insurance', 'wallet', 'auto_withdrawal'],
    onSuccess: (policy) => {
      queryClient.setQueryData(latestPolicyQuery.queryKey, policy);
      if (successMessage) {
        showToast(successMessage);
      }
    },
  });
}
