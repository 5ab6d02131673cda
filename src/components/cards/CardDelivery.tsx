import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Address, Card } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Surface';
import { Timeline, type TimelineEntry } from '@/components/ui/Timeline';
import { formatRelativeDay } from '@/utils/dates';

/** Tracks a physical card from its order to its activation. */
export function CardDelivery({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const steps = [
    { name: 'ordered', doneAt: card.createdAt },
    { name: 'shipped', doneAt: card.shippedAt },
    { name: 'delivered', doneAt: card.deliveredAt },
  ] as const;
  const entries = steps.map(({ name, doneAt }): TimelineEntry => ({
    title: t(`delivery.${name}`),
    caption: doneAt ? formatRelativeDay(doneAt) : undefined,
    state: doneAt ? 'done' : 'upcoming',
  }));

  return (
    <>
      {card.state !== 'ordered' && (
        <Button
          label={t(card.state === 'shipped' ? 'delivery.activateEarly' : 'activation.title')}
          variant={card.state === 'shipped' ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('ActivateCard', { cardId: card.id })}
        />
      )}
      <Timeline entries={entries} />
      <RowGroup>
        {card.deliveryAddress && (
          <ListRow
            icon="location-outline"
            title={t('delivery.address')}
            subtitle={formatAddress(card.deliveryAddress)}
          />
        )}
        {card.trackingNumber ? (
          <DetailRow label={t('delivery.trackingNumber')} value={card.trackingNumber} />
        ) : null}
      </RowGroup>
    </>
  );
}

function formatAddress({ line1, line2, city, region, postalCode }: Address): string {
  return [line1, line2, city, region, postalCode].filter(Boolean).join(', ');
}
