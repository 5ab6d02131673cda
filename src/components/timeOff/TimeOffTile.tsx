import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveBalances, useTimeOffRequests } from '@/api/timeOff.api';
import { SummaryTile } from '@/components/work/SummaryTile';
import { findCurrentBalance, getRemainingDays } from '@/screens/timeOff/timeOffRules';

import { formatDays, LEAVE_ICONS } from './timeOffAppearance';

export function TimeOffTile({ contractId = '' }: { contractId?: string }): ReactNode {
  const { t } = useTranslation('timeOff');
  const navigation = useNavigation();
  const { data: balances } = useLeaveBalances();
  const { data: requests = [] } = useTimeOffRequests();
  const balance = findCurrentBalance(balances, { contractId, leaveType: 'annual' });
  const pendingCount = requests.filter(
    (request) => request.contractId === contractId && request.status === 'pending',
  ).length;

  return (
    <SummaryTile
      icon={LEAVE_ICONS.annual}
      label={t('title')}
      value={
        balance
          ? t('tile.left', { days: formatDays(getRemainingDays(balance)) })
          : t('tile.noBalance')
      }
      caption={
        pendingCount > 0 ? t('tile.pending', { count: pendingCount }) : t('tile.nonePending')
      }
      onPress={() => navigation.navigate('TimeOff', { contractId: balance?.contractId })}
    />
  );
}
