import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCards, useReplaceCard } from '@/api/cards.api';
import { CardAddressForm } from '@/components/cards/CardAddressForm';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ResultScreen } from '@/components/ui/ResultScreen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function ReplaceCardScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { t } = useTranslation('cards');
  const { cardId } = route.params;
  const cards = useCards();
  const replaceCard = useReplaceCard(cardId);
  const address = cards.data?.find((card) => card.id === cardId)?.deliveryAddress;

  if (replaceCard.isSuccess) {
    return (
      <ResultScreen title={t('replacement.doneTitle')} message={t('replacement.doneMessage')} />
    );
  }
  if (!address) {
    return (
      <ScrollScreen header={t('replacement.title')}>
        <QueryContent query={cards}>
          {() => <Notice tone="info" message={t('replacement.doneMessage')} />}
        </QueryContent>
      </ScrollScreen>
    );
  }
  return (
    <CardAddressForm
      title={t('replacement.title')}
      message={t('replacement.message')}
      submitLabel={t('replacement.submit')}
      initialAddress={address}
      onSubmit={replaceCard.mutateAsync}
    />
  );
}
