import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPayslipSource, usePayslip } from '@/api/documents.api';
import type { PayslipDetail } from '@/api/generated';
import { AmountCard } from '@/components/documents/AmountCard';
import { PayslipLines } from '@/components/documents/PayslipLines';
import { PayslipStatusChip } from '@/components/documents/PayslipStatusChip';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { RowGroup } from '@/components/ui/Surface';
import { formatLongDate, formatShortDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

const SKELETON = (
  <>
    <SkeletonBlock height={132} radius="featureCard" />
    <SkeletonRows rowCount={3} />
  </>
);

export function PayslipScreen({ route }: StaticScreenProps<{ payslipId: string }>): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const query = usePayslip(route.params.payslipId);
  const title = t('payslip.title');
  const source = query.data && getPayslipSource(query.data);
  return (
    <ScrollScreen
      header={title}
      queries={[query]}
      footer={
        source && (
          <Button
            icon="document-text-outline"
            label={t('viewPdf')}
            onPress={() => navigation.navigate('Pdf', { title, source })}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(payslip) => <PayslipContent payslip={payslip} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function PayslipContent({ payslip }: { payslip: PayslipDetail }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { netCents, startDate, endDate, paidAt, transactionId } = payslip;
  return (
    <>
      <AmountCard
        label={t('payslip.netPayFor', { title: payslip.title })}
        amountCents={netCents}
        caption={payslip.employerName}
      >
        <PayslipStatusChip payslip={payslip} />
      </AmountCard>
      {netCents < 0 && (
        <Notice
          tone="warning"
          message={t('payslip.carriedForward', { amount: formatCents(-netCents) })}
        />
      )}
      <SectionHeader title={t('payslip.lines')} />
      <PayslipLines payslip={payslip} />
      <Notice message={t('payslip.noTax')} />
      <SectionHeader title={t('payslip.details')} />
      <RowGroup>
        <DetailRow label={t('payslip.role')} value={payslip.role} />
        {startDate && endDate && (
          <DetailRow
            label={t('payslip.daysPaid')}
            value={t('payslip.dateRange', {
              start: formatShortDate(startDate),
              end: formatShortDate(endDate),
            })}
          />
        )}
        {paidAt && <DetailRow label={t('payslip.paidOn')} value={formatLongDate(paidAt)} />}
        {transactionId && (
          <ListRow
            hasChevron
            icon="arrow-down"
            title={t('payslip.viewTransaction')}
            onPress={() =>
              navigation.navigate('TransactionDetail', { transactionId }, { pop: true })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
