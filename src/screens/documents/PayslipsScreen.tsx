import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEarnings, usePayslips } from '@/api/documents.api';
import type { MonthlyEarnings } from '@/api/generated';
import type { QueryState } from '@/api/queryState';
import { EarningsCard } from '@/components/documents/EarningsCard';
import { PayslipRow } from '@/components/documents/PayslipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionedList } from '@/components/ui/SectionedList';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { formatMonth } from '@/utils/dates';

const SKELETON = (
  <>
    <SkeletonBlock height={340} />
    <SkeletonRows rowCount={1} />
  </>
);

export function PayslipsScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const earnings = useEarnings();
  const latestMonth = earnings.data?.at(-1)?.month;

  if (latestMonth) {
    return (
      <ScreenFrame header={t('payslips.title')}>
        <MonthlyPayslips earnings={earnings} latestMonth={latestMonth} />
      </ScreenFrame>
    );
  }
  return (
    <ScrollScreen header={t('payslips.title')} queries={[earnings]}>
      <QueryContent query={earnings} skeleton={SKELETON}>
        {() => (
          <EmptyState
            icon="cash-outline"
            title={t('payslips.emptyTitle')}
            message={t('payslips.emptyMessage')}
            action={{ label: t('seeContracts'), onPress: () => navigation.navigate('Contracts') }}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

interface MonthlyPayslipsProps {
  earnings: QueryState<MonthlyEarnings[]>;
  latestMonth: string;
}

function MonthlyPayslips({ earnings, latestMonth }: MonthlyPayslipsProps): ReactNode {
  const { t } = useTranslation('documents');
  // Until the worker picks a month, the screen follows the latest one as new pay arrives.
  const [pickedMonth, setPickedMonth] = useState<string>();
  const month = pickedMonth ?? latestMonth;
  const payslips = usePayslips(month);
  return (
    <SectionedList
      query={payslips}
      relatedQueries={[earnings]}
      header={
        <EarningsCard
          earnings={earnings.data ?? []}
          selectedMonth={month}
          onSelect={setPickedMonth}
        />
      }
      sections={[{ title: t('payslips.title'), items: payslips.data ?? [] }]}
      renderItem={(payslip) => <PayslipRow payslip={payslip} />}
      emptyState={<Notice message={t('payslips.emptyMonth', { month: formatMonth(month) })} />}
    />
  );
}
