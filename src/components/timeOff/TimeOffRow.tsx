import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOff } from '@/api/generated';
import { OutboxRow } from '@/components/outbox/OutboxRow';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { countLeaveDays } from '@/screens/timeOff/workingDays';
import { isOutboxItem, type TimeOffItem } from '@/store/outboxItem';

import { formatDateRange, formatDays, LEAVE_ICONS, STATUS_TONES } from './timeOffAppearance';

export function TimeOffRow({ row }: { row: TimeOff | TimeOffItem }): ReactNode {
  const { t } = useTranslation('timeOff');
  const navigation = useNavigation();
  const leave = isOutboxItem(row) ? { ...row.values, days: countLeaveDays(row.values) } : row;
  const duration = leave.halfDay ? t('list.halfDay') : formatDays(leave.days);
  const rowProps = {
    icon: LEAVE_ICONS[leave.leaveType],
    title: formatDateRange(leave),
    subtitle: `${t(`types.${leave.leaveType}`)} · ${duration}`,
  };

  if (isOutboxItem(row)) {
    return (
      <OutboxRow
        key={row.id}
        {...rowProps}
        item={row}
        onEdit={() => navigation.navigate('TimeOffForm', { itemId: row.id })}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={<StatusChip label={t(`statuses.${row.status}`)} tone={STATUS_TONES[row.status]} />}
      onPress={() => navigation.navigate('TimeOffDetail', { timeOffId: row.id })}
    />
  );
}
