import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DownloadSource } from './downloads.api';
import {
  confirmEmail,
  type Contract,
  type ContractDeclineRequest,
  type ContractSignatureRequest,
  declineContract,
  type EmailConfirmationRequest,
  listContracts,
  sendEmailConfirmationLink,
  signContract,
} from './generated';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const contractsQuery = queryOptions({
  queryKey: ['contracts', 'list'],
  queryFn: ({ signal }) => listContracts({ signal }),
  meta: PERSISTED,
});

export function useContracts(): UseQueryResult<Contract[]> {
  return useQuery(contractsQuery);
}

/** Selects from the list, so that every contract can be read offline. Null means not found. */
export function useContract(contractId: string): UseQueryResult<Contract | null> {
  return useQuery({
    ...contractsQuery,
    select: (contracts) => contracts.find(({ id }) => id === contractId) ?? null,
  });
}

export function getContractDocumentSource({ id, revision, startDate }: Contract): DownloadSource {
  return {
    path: `/contracts/${id}/document`,
    params: { revision },
    fileName: `contract-${startDate}.pdf`,
    cacheKey: `contract-${id}-${revision}`,
  };
}

export function useSignContract(
  contractId: string,
): ApiMutation<Contract, ContractSignatureRequest> {
  const { t } = useTranslation('work');
  return useApiMutation({
    request: (signature, options) => signContract(contractId, signature, options),
    invalidates: ['contracts', 'wallet', 'timeoff', 'cards'],
    stepUpPrompt: t('sign.prompt'),
    onSuccess: useCacheContract(),
  });
}

export function useDeclineContract(
  contractId: string,
): ApiMutation<Contract, ContractDeclineRequest> {
  return useApiMutation({
    request: (decline, options) => declineContract(contractId, decline, options),
    invalidates: ['contracts', 'wallet'],
    onSuccess: useCacheContract(),
  });
}

export function useSendConfirmationLink(): ApiMutation<void> {
  return useApiMutation({ request: () => sendEmailConfirmationLink(), invalidates: ['session'] });
}

export function useConfirmEmail(): ApiMutation<void, EmailConfirmationRequest> {
  return useApiMutation({ request: confirmEmail, invalidates: ['session', 'contracts', 'wallet'] });
}

function useCacheContract(): (updated: Contract) => void {
  const queryClient = useQueryClient();
  return (updated) =>
    queryClient.setQueryData(contractsQuery.queryKey, (contracts) =>
      contracts?.map((contract) => (contract.id === updated.id ? updated : contract)),
    );
}
