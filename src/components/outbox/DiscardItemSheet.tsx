import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { discardOutboxItem } from '@/store/outbox.store';
import type { OutboxItem } from '@/store/outboxItem';
import { showToast } from '@/store/toast.store';

interface DiscardItemSheetProps {
  item: OutboxItem;
  isVisible: boolean;
  onClose: () => void;
  onDiscarded?: () => void;
}

export function DiscardItemSheet({
  item,
  isVisible,
  onClose,
  onDiscarded,
}: DiscardItemSheetProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const subject = item.kind === 'expense' && item.expenseId ? 'changes' : item.kind;

  async function discardItem(): Promise<void> {
    onClose();
    if (await discardOutboxItem(item.id)) {
      showToast(t('outbox.discarded'));
      onDiscarded?.();
    } else {
      showToast(t('outbox.alreadySent'), 'danger');
    }
  }

  return (
    <ConfirmationSheet
      isDestructive
      isVisible={isVisible}
      title={t(`outbox.discard.${subject}.title`)}
      message={t(`outbox.discard.${subject}.message`)}
      confirmLabel={t('common:delete')}
      onConfirm={discardItem}
      onClose={onClose}
    />
  );
}
