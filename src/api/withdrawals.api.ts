import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import {
  createDestination,
  deleteDestination,
  type Destination,
  getDestination,
  getPayoutMethods,
  getQuote,
  type GetQuoteParams,
  listDestinations,
  type NewDestinationRequest,
  type PayoutTerms,
  type Quote,
  type UnmaskedDestination,
  updateDestination,
} from './generated';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export interface HeldQuote extends Quote {
  /** The value of performance.now() when the quote was requested. */
  requestedAtMs: number;
  /** Shared by every attempt to accept this quote. */
  idempotencyKey: string;
}

export function useDestinations(): UseQueryResult<Destination[]> {
  return useQuery({
    queryKey: ['destinations', 'list'],
    queryFn: ({ signal }) => listDestinations({ signal }),
    meta: PERSISTED,
  });
}

export function usePayoutTerms(): UseQueryResult<PayoutTerms> {
  return useQuery({
    queryKey: ['reference', 'payoutTerms'],
    queryFn: ({ signal }) => getPayoutMethods({ signal }),
    meta: PERSISTED,
  });
}

export function useCreateDestination(): ApiMutation<Destination, NewDestinationRequest> {
  const { t } = useTranslation('withdrawals');
  return useApiMutation({
    request: createDestination,
    invalidates: ['destinations'],
    stepUpPrompt: t('form.savePrompt'),
  });
}

/** A mutation and not a query, so that the unmasked details are never cached. */
export function useRevealDestination(): ApiMutation<UnmaskedDestination, string> {
  const { t } = useTranslation('withdrawals');
  return useApiMutation({
    request: getDestination,
    invalidates: [],
    stepUpPrompt: t('form.unlockPrompt'),
  });
}

export function useUpdateDestination(
  destinationId: string,
): ApiMutation<Destination, NewDestinationRequest> {
  const { t } = useTranslation('withdrawals');
  return useApiMutation({
    request: (changes, options) => updateDestination(destinationId, changes, options),
    invalidates: ['destinations', 'auto_withdrawal'],
    stepUpPrompt: t('form.savePrompt'),
  });
}

export function useDeleteDestination(): ApiMutation<void, string> {
  return useApiMutation({
    request: deleteDestination,
    invalidates: ['destinations', 'auto_withdrawal'],
  });
}

/** The quote changes only through `refetch`, so the worker confirms the figures that they read. */
export function useQuote(parameters: GetQuoteParams): UseQueryResult<HeldQuote> {
  return useQuery({
    queryKey: ['quote', parameters],
    queryFn: async ({ signal }) => {
      const requestedAtMs = performance.now();
      const quote = await getQuote(parameters, { signal });
      return { ...quote, requestedAtMs, idempotencyKey: randomUUID() };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
