import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/ScreenHeader';
import type { OutboxItem } from '@/store/outboxItem';

import { DiscardItemSheet } from './DiscardItemSheet';

interface OutboxFormHeaderProps {
  title: string;
  /** The item that the form edits, which the header offers to delete. */
  item?: OutboxItem;
  onDiscarded?: () => void;
}

export function OutboxFormHeader({ title, item, onDiscarded }: OutboxFormHeaderProps): ReactNode {
  const { t } = useTranslation('expenses');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const action = item && (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('outbox.deleteDraft')}
        onPress={() => setIsSheetVisible(true)}
      />
      <DiscardItemSheet
        item={item}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onDiscarded={onDiscarded}
      />
    </>
  );
  return <StackHeader title={title} leading="close" action={action} />;
}
