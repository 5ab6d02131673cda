import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceCard } from '@/api/cards.api';
import type { Card } from '@/api/generated';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Surface';
import { showToast } from '@/store/toast.store';

import { isActivated } from './cardAppearance';

export function CardSecurityRows({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const [isReplacing, setIsReplacing] = useState(false);
  return (
    <>
      <RowGroup>
        {card.kind === 'physical' && isActivated(card) && (
          <ListRow
            hasChevron
            icon="keypad-outline"
            iconTone={card.isPinBlocked ? 'warning' : undefined}
            title={t('pin.title')}
            onPress={() => navigation.navigate('ChangePin', { cardId: card.id })}
          />
        )}
        <ListRow
          hasChevron
          icon="warning-outline"
          iconTone="danger"
          title={t(isActivated(card) ? 'replacement.report' : 'replacement.reportDelivery')}
          subtitle={t('replacement.reportHint')}
          onPress={() => setIsReplacing(true)}
        />
      </RowGroup>
      {isReplacing && <ReplacementSheet card={card} onClose={() => setIsReplacing(false)} />}
    </>
  );
}

/** Replaces a virtual card at once. A physical card needs its address confirmed first. */
function ReplacementSheet({ card, onClose }: { card: Card; onClose: () => void }): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const replaceCard = useReplaceCard(card.id);

  function confirmReplacement(): void {
    if (card.kind === 'physical') {
      onClose();
      navigation.navigate('ReplaceCard', { cardId: card.id });
      return;
    }
    replaceCard.mutate(
      {},
      {
        onSuccess: () => {
          showToast(t('replacement.virtual.done'));
          onClose();
        },
      },
    );
  }

  return (
    <ConfirmationSheet
      isVisible
      isDestructive={card.kind === 'virtual'}
      title={t(`replacement.${card.kind}.question`)}
      message={t(`replacement.${card.kind}.consequence`)}
      confirmLabel={t(`replacement.${card.kind}.confirm`)}
      cancelLabel={t('replacement.keep')}
      mutation={replaceCard}
      onConfirm={confirmReplacement}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="card-outline"
          title={card.last4 ? t('face.endingIn', { last4: card.last4 }) : t('replacement.newCard')}
          subtitle={t('replacement.carriedOver')}
        />
      </RowGroup>
    </ConfirmationSheet>
  );
}
