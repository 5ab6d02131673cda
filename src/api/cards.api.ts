import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  activateCard,
  type Card,
  type CardActivationRequest,
  type CardDetails,
  type CardFreezeRequest,
  type CardLimitRequest,
  type CardOrderRequest,
  type CardPinRequest,
  type CardReplacementRequest,
  changeCardPin,
  listCards,
  orderCard,
  replaceCard,
  revealCard,
  setCardFrozen,
  setCardLimit,
} from './generated';
import type { RequestOptions } from './httpClient';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const CARDS_QUERY_KEY = ['cards', 'list'];

export function useCards(): UseQueryResult<Card[]> {
  return useQuery({
    queryKey: CARDS_QUERY_KEY,
    queryFn: ({ signal }) => listCards({ signal }),
    meta: PERSISTED,
  });
}

/** Passes the details to `onReveal`. As a result, they would be kept in the mutation cache. */
export function useRevealCard(
  onReveal: (cardId: string, details: CardDetails) => void,
): ApiMutation<void, string> {
  const { t } = useTranslation('cards');
  return useApiMutation({
    request: async (cardId: string, options) => onReveal(cardId, await revealCard(cardId, options)),
    invalidates: [],
    stepUpPrompt: t('details.prompt'),
  });
}

export function useSetCardFrozen(cardId: string): ApiMutation<Card, CardFreezeRequest> {
  return useCardMutation((body, options) => setCardFrozen(cardId, body, options));
}

export function useSetCardLimit(cardId: string): ApiMutation<Card, CardLimitRequest> {
  return useCardMutation((body, options) => setCardLimit(cardId, body, options));
}

export function useOrderCard(): ApiMutation<Card, CardOrderRequest> {
  const { t } = useTranslation('cards');
  return useCardMutation(orderCard, t('order.prompt'));
}

export function useActivateCard(cardId: string): ApiMutation<Card, CardActivationRequest> {
  const { t } = useTranslation('cards');
  return useCardMutation(
    (body, options) => activateCard(cardId, body, options),
    t('activation.prompt'),
  );
}

export function useChangeCardPin(cardId: string): ApiMutation<Card, CardPinRequest> {
  const { t } = useTranslation('cards');
  return useCardMutation((body, options) => changeCardPin(cardId, body, options), t('pin.prompt'));
}

export function useReplaceCard(cardId: string): ApiMutation<Card, CardReplacementRequest> {
  const { t } = useTranslation('cards');
  return useCardMutation(
    (body, options) => replaceCard(cardId, body, options),
    t('replacement.prompt'),
  );
}

/** A write whose response replaces the cached card of the same kind. */
function useCardMutation<Body>(
  request: (body: Body, options: RequestOptions) => Promise<Card>,
  stepUpPrompt?: string,
): ApiMutation<Card, Body> {
  const queryClient = useQueryClient();
  return useApiMutation({
    request,
    stepUpPrompt,
    invalidates: ['cards'],
    onSuccess: (savedCard) =>
      queryClient.setQueryData<Card[]>(CARDS_QUERY_KEY, (cards) =>
        cards?.map((card) => (card.kind === savedCard.kind ? savedCard : card)),
      ),
  });
}
