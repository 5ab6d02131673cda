import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransaction } from '@/api/activity.api';
import type { TimelineStep, TransactionDetail } from '@/api/generated';
import { useSession } from '@/api/session.api';
import { ShareReceiptButton } from '@/components/transactions/ShareReceiptButton';
import { TransactionAmount } from '@/components/transactions/TransactionAmount';
import { STATUS_TONES, TRANSACTION_ICONS } from '@/components/transactions/transactionAppearance';
import { TransactionFacts } from '@/components/transactions/TransactionFacts';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { RowGroup } from '@/components/ui/Surface';
import { Timeline } from '@/components/ui/Timeline';
import { Typography } from '@/components/ui/Typography';
import { formatDateTime, formatWeekdayDate } from '@/utils/dates';

const SKELETON = (
  <Stack align="center">
    <SkeletonBlock width={56} height={56} radius="pill" />
    <SkeletonBlock width="55%" height={40} />
    <SkeletonBlock width="75%" height={16} />
    <SkeletonBlock height={160} />
    <SkeletonBlock height={210} />
  </Stack>
);

export function TransactionDetailScreen({
  route,
}: StaticScreenProps<{ transactionId: string }>): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const query = useTransaction(route.params.transactionId);
  const { withdrawal, payslipId } = query.data ?? {};
  const payslipButton = payslipId && (
    <Button
      variant="secondary"
      icon="document-text-outline"
      label={t('detail.viewPayslip')}
      onPress={() => navigation.navigate('Payslip', { payslipId })}
    />
  );
  return (
    <ScrollScreen
      header={query.data ? t(`types.${query.data.type}`) : t('detail.title')}
      queries={[query]}
      footer={withdrawal ? <ShareReceiptButton withdrawal={withdrawal} /> : payslipButton}
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(transaction) => <TransactionContent transaction={transaction} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function TransactionContent({ transaction }: { transaction: TransactionDetail }): ReactNode {
  const { t } = useTranslation('activity');
  const { type, status, statusText, failureReason, timeline, original, refunds, withdrawal } =
    transaction;
  const email = useSession().data?.user.supportEmail;
  const relatedTransactions = original ? [original] : refunds;

  function getStepCaption({ occurredAt, expectedOn }: TimelineStep): string | undefined {
    if (occurredAt) {
      return formatDateTime(occurredAt);
    }
    return expectedOn ? t('detail.expectedBy', { date: formatWeekdayDate(expectedOn) }) : undefined;
  }

  return (
    <>
      <Stack gap="sm" align="center">
        <IconCircle name={TRANSACTION_ICONS[type]} tone={STATUS_TONES[status]} size={56} />
        <TransactionAmount transaction={transaction} variant="amountLarge" />
        <Typography align="center">{statusText}</Typography>
        <StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Stack>
      {failureReason ? <Notice tone="warning" message={failureReason} /> : null}
      {withdrawal?.isOverdue && (
        <Notice
          tone="warning"
          title={t('detail.overdueTitle')}
          message={t('detail.overdueMessage', { email, reference: withdrawal.reference })}
        />
      )}
      <Timeline entries={timeline.map((step) => ({ ...step, caption: getStepCaption(step) }))} />
      <TransactionFacts transaction={transaction} />
      {relatedTransactions.length > 0 && (
        <>
          <SectionHeader title={t('detail.related')} />
          <RowGroup>
            {relatedTransactions.map((related) => (
              <TransactionRow key={related.id} transaction={related} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
