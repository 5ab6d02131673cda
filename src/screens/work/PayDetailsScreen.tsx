import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContract } from '@/api/contracts.api';
import type { Contract, Employment } from '@/api/generated';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowGroup } from '@/components/ui/Surface';
import { ContractContent } from '@/components/work/ContractContent';
import { PayBreakdown } from '@/components/work/PayBreakdown';
import { formatLongDate, formatWeekdayDate } from '@/utils/dates';
import { formatAmount, USD } from '@/utils/money';

export function PayDetailsScreen({ route }: StaticScreenProps<{ contractId: string }>): ReactNode {
  const { t } = useTranslation('work');
  const query = useContract(route.params.contractId);
  return (
    <ScrollScreen header={t('pay.title')} queries={[query]}>
      <ContractContent query={query}>
        {(contract) => <PayDetails contract={contract} />}
      </ContractContent>
    </ScrollScreen>
  );
}

function PayDetails({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('work');
  const { employment, payCurrency, payFrequency } = contract;
  const hasSalary = contract.type !== 'milestone';
  return (
    <>
      {hasSalary ? (
        <PayBreakdown employment={employment} />
      ) : (
        <EmptyState
          icon="flag-outline"
          title={t('pay.byMilestone')}
          message={t('pay.milestoneMessage')}
        />
      )}
      <RowGroup>
        <DetailRow label={t('pay.employer')} value={contract.employerName} />
        <DetailRow label={t('pay.currency')} value={payCurrency} />
        {hasSalary && (
          <DetailRow label={t('pay.frequency')} value={t(`frequencies.${payFrequency}`)} />
        )}
        {hasSalary && payFrequency !== 'monthly' && (
          <DetailRow
            label={t('pay.periodSalary')}
            value={formatAmount(employment.baseSalary, payCurrency)}
          />
        )}
        {employment.nextPayday !== null && (
          <DetailRow label={t('pay.nextPayday')} value={formatWeekdayDate(employment.nextPayday)} />
        )}
      </RowGroup>
      <UpcomingChanges employment={employment} />
      {employment.oneOffAllowances.length > 0 && (
        <>
          <SectionHeader title={t('pay.oneOff')} />
          <RowGroup>
            {employment.oneOffAllowances.map(({ id, name, amount }) => (
              <DetailRow key={id} label={name} value={formatAmount(amount, payCurrency)} />
            ))}
          </RowGroup>
        </>
      )}
      <Notice
        message={
          payCurrency === USD.code ? t('pay.note') : t('pay.conversionNote', { payCurrency })
        }
      />
    </>
  );
}

function UpcomingChanges({ employment }: { employment: Employment }): ReactNode {
  const { t } = useTranslation('work');
  const changes = [
    ...employment.upcomingSalaryChanges.map(({ id, baseSalary, effectiveDate }) => ({
      id,
      name: t('pay.baseSalary'),
      amount: baseSalary,
      frequency: employment.payFrequency,
      startDate: effectiveDate,
    })),
    ...employment.upcomingAllowances,
  ];
  if (changes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('pay.upcoming')} />
      <RowGroup>
        {changes.map(({ id, name, amount, frequency, startDate }) => (
          <ListRow
            key={id}
            icon="calendar-outline"
            title={t(`rates.${frequency}`, {
              amount: formatAmount(amount, employment.payCurrency),
            })}
            subtitle={t('pay.changeFrom', { name, date: formatLongDate(startDate) })}
          />
        ))}
      </RowGroup>
    </>
  );
}
