import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Withdrawal } from '@/api/generated';
import { PushPrompt } from '@/components/notifications/PushPrompt';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { ResultView } from '@/components/ui/ResultView';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { RowGroup } from '@/components/ui/Surface';
import { formatWeekdayDate } from '@/utils/dates';
import { formatAmount, formatCents } from '@/utils/money';

export function WithdrawResultScreen({
  route,
}: StaticScreenProps<{ withdrawal: Withdrawal }>): ReactNode {
  const { t } = useTranslation('withdrawals');
  const navigation = useNavigation();
  const { withdrawal } = route.params;
  const { transactionId } = withdrawal;
  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} leading="close" />}
      footer={
        <Button
          label={t('result.viewDetails')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('TransactionDetail', { transactionId }))
          }
        />
      }
    >
      <ResultView
        title={t('result.title')}
        message={t('result.message', {
          amount: formatAmount(withdrawal.targetAmount, withdrawal.targetCurrency),
          date: formatWeekdayDate(withdrawal.expectedOn),
        })}
      >
        <RowGroup>
          <DetailRow label={t('review.fromBalance')} value={formatCents(withdrawal.sourceCents)} />
          <DetailRow
            label={t(`types.${withdrawal.destinationType}`)}
            value={withdrawal.destinationSummary}
          />
          <DetailRow label={t('result.reference')} value={withdrawal.reference} />
        </RowGroup>
        <PushPrompt />
      </ResultView>
    </ScrollScreen>
  );
}
