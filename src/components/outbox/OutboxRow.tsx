import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Typography } from '@/components/ui/Typography';
import type { OutboxItem } from '@/store/outboxItem';

import { DiscardItemSheet } from './DiscardItemSheet';

interface OutboxRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'trailing'> {
  item: OutboxItem;
  onEdit: () => void;
}

export function OutboxRow({
  item,
  onEdit,
  subtitle,
  trailing,
  ...rowProps
}: OutboxRowProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const [openSheet, setOpenSheet] = useState<'discard' | 'unconfirmed'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isUnconfirmed = item.status === 'unconfirmed';

  const row = (
    <ListRow
      {...rowProps}
      subtitle={item.refusalReason ?? subtitle}
      onPress={isUnconfirmed ? () => setOpenSheet('unconfirmed') : onEdit}
      trailing={
        <>
          {trailing}
          <OutboxStatusChip item={item} />
        </>
      }
    />
  );

  if (isUnconfirmed) {
    return (
      <>
        {row}
        <Sheet
          isVisible={openSheet !== undefined}
          title={t('outbox.unconfirmed.title')}
          onClose={closeSheet}
        >
          <Typography color="textSecondary">{t('outbox.unconfirmed.message')}</Typography>
          <Button variant="secondary" label={t('common:done')} onPress={closeSheet} />
        </Sheet>
      </>
    );
  }
  return (
    <>
      <SwipeToDelete onDelete={() => setOpenSheet('discard')}>{row}</SwipeToDelete>
      <DiscardItemSheet item={item} isVisible={openSheet === 'discard'} onClose={closeSheet} />
    </>
  );
}

function OutboxStatusChip({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation('expenses');
  if (item.refusalReason) {
    return <StatusChip label={t('outbox.statuses.refused')} tone="danger" />;
  }
  const tone = item.status === 'draft' ? 'neutral' : 'info';
  return <StatusChip label={t(`outbox.statuses.${item.status}`)} tone={tone} />;
}
