import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetCardFrozen } from '@/api/cards.api';
import type { Card } from '@/api/generated';
import { useSession } from '@/api/session.api';
import { ActionTile } from '@/components/ui/ActionTile';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toast.store';

import { CardLimitSheet } from './CardLimitSheet';
import type { CardReveal } from './useCardReveal';

export function CardControls({ card, reveal }: { card: Card; reveal: CardReveal }): ReactNode {
  const { t } = useTranslation('cards');
  const isOnline = useIsOnline();
  const isSuspended = Boolean(useSession().data?.user.suspensionReason);
  const setFrozen = useSetCardFrozen(card.id);
  const [isLimitSheetVisible, setIsLimitSheetVisible] = useState(false);
  const isFrozen = card.state === 'frozen';
  const freezeAction = isFrozen ? 'unfreeze' : 'freeze';

  function toggleFrozen(): void {
    setFrozen.mutate(
      { frozen: !isFrozen },
      { onSuccess: () => showToast(t(`${freezeAction}.done`)) },
    );
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        {reveal.details ? (
          <ActionTile
            icon="eye-off-outline"
            label={t('details.hide')}
            onPress={reveal.hideDetails}
          />
        ) : (
          <ActionTile
            icon="eye-outline"
            label={t('details.show')}
            isDisabled={!isOnline || reveal.isPending}
            onPress={() => reveal.showDetails(card.id)}
          />
        )}
        <ActionTile
          icon={isFrozen ? 'sunny-outline' : 'snow-outline'}
          label={t(`${freezeAction}.${setFrozen.isPending ? 'pending' : 'action'}`)}
          isDisabled={!isOnline || setFrozen.isPending}
          onPress={toggleFrozen}
        />
        <ActionTile
          icon="options-outline"
          label={t('limit.action')}
          isDisabled={!isOnline}
          onPress={() => setIsLimitSheetVisible(true)}
        />
      </Row>
      <ErrorNotice error={setFrozen.error ?? reveal.error} />
      {!isOnline && <Notice message={t('notices.offline')} />}
      {isFrozen && <Notice tone="info" icon="snow-outline" message={t('notices.frozen')} />}
      {isSuspended && <Notice tone="warning" message={t('notices.suspended')} />}
      {card.isPinBlocked && <Notice tone="warning" message={t('notices.pinBlocked')} />}
      {isLimitSheetVisible && (
        <CardLimitSheet card={card} onClose={() => setIsLimitSheetVisible(false)} />
      )}
    </>
  );
}
