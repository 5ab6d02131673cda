import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AutoWithdrawalRun } from '@/api/generated';
import { STATUS_TONES } from '@/components/transactions/transactionAppearance';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Typography } from '@/components/ui/Typography';
import { formatRelativeDay } from '@/utils/dates';
import { formatCents, formatRoundCents } from '@/utils/money';

export function RunRow({ run }: { run: AutoWithdrawalRun }): ReactNode {
  const { t } = useTranslation(['autoWithdrawal', 'activity']);
  const navigation = useNavigation();
  const { credit, withdrawal, reason, createdAt } = run;
  const outcome = withdrawal ? (
    <>
      <Typography variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(-withdrawal.amountCents)}
      </Typography>
      <StatusChip
        label={t(`activity:statuses.${withdrawal.status}`)}
        tone={STATUS_TONES[withdrawal.status]}
      />
    </>
  ) : (
    <StatusChip label={t('history.skipped')} tone="warning" />
  );
  return (
    <ListRow
      icon={withdrawal ? 'arrow-up' : 'pause'}
      iconTone={withdrawal ? undefined : 'warning'}
      title={withdrawal?.counterparty ?? t('history.nothingSent')}
      subtitle={t('history.pay', {
        date: formatRelativeDay(createdAt),
        amount: formatRoundCents(credit.amountCents),
      })}
      trailing={outcome}
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId: (withdrawal ?? credit).id })
      }
    >
      {reason ? <Typography variant="caption">{reason}</Typography> : null}
    </ListRow>
  );
}
