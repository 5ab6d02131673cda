import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransactions } from '@/api/activity.api';
import { useCards } from '@/api/cards.api';
import type { Card, CardKind } from '@/api/generated';
import type { QueryState } from '@/api/queryState';
import { CardActivity } from '@/components/cards/CardActivity';
import { isActivated } from '@/components/cards/cardAppearance';
import { CardCarousel } from '@/components/cards/CardCarousel';
import { CardControls } from '@/components/cards/CardControls';
import { CardDelivery } from '@/components/cards/CardDelivery';
import { CardFace } from '@/components/cards/CardFace';
import { CardSecurityRows } from '@/components/cards/CardSecurityRows';
import { MonthlySpend } from '@/components/cards/MonthlySpend';
import { PhysicalCardOffer, PhysicalCardOfferTile } from '@/components/cards/PhysicalCardOffer';
import { useCardReveal } from '@/components/cards/useCardReveal';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent, QueryStatus } from '@/components/ui/QueryContent';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';

const SKELETON = (
  <>
    <SkeletonBlock height={208} radius="featureCard" />
    <SkeletonBlock height={92} />
    <SkeletonBlock height={100} />
    <SkeletonRows rowCount={2} />
  </>
);

export function CardsScreen(): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const cards = useCards();
  const virtualCard = findCard(cards, 'virtual');
  if (virtualCard) {
    return <CardsOverview cards={cards} virtualCard={virtualCard} />;
  }
  return (
    <ScrollScreen header={<TabHeader title={t('title')} />} queries={[cards]}>
      <QueryContent query={cards} skeleton={SKELETON}>
        {() => (
          <EmptyState
            icon="card-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => navigation.navigate('Contracts') }}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

interface CardsOverviewProps {
  cards: QueryState<Card[]>;
  virtualCard: Card;
}

function CardsOverview({ cards, virtualCard }: CardsOverviewProps): ReactNode {
  const { t } = useTranslation('cards');
  const [selectedKind, setSelectedKind] = useState<CardKind>('virtual');
  const selectedCard = findCard(cards, selectedKind);
  const transactions = useTransactions({ cardId: (selectedCard ?? virtualCard).id });
  const reveal = useCardReveal(selectedCard?.id);

  function renderTile(kind: CardKind): ReactNode {
    const card = findCard(cards, kind);
    if (!card) {
      return <PhysicalCardOfferTile />;
    }
    return <CardFace card={card} details={card === selectedCard ? reveal.details : undefined} />;
  }

  return (
    <ScrollScreen header={<TabHeader title={t('title')} />} queries={[cards, transactions]}>
      <QueryStatus query={cards} />
      <CardCarousel
        selectedKind={selectedKind}
        onSelect={setSelectedKind}
        renderTile={renderTile}
      />
      {selectedCard && isActivated(selectedCard) && (
        <>
          <CardControls key={selectedCard.id} card={selectedCard} reveal={reveal} />
          <MonthlySpend card={selectedCard} />
          <CardActivity cardId={selectedCard.id} query={transactions} />
        </>
      )}
      {selectedCard && !isActivated(selectedCard) && <CardDelivery card={selectedCard} />}
      {selectedCard ? <CardSecurityRows card={selectedCard} /> : <PhysicalCardOffer />}
    </ScrollScreen>
  );
}

function findCard(cards: QueryState<Card[]>, kind: CardKind): Card | undefined {
  return cards.data?.find((card) => card.kind === kind);
}
