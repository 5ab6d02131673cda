import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contract } from '@/api/generated';
import { DetailRow } from '@/components/ui/DetailRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowGroup } from '@/components/ui/Surface';
import { formatLongDate } from '@/utils/dates';
import { formatAmount, formatDecimal } from '@/utils/money';

export function ContractTerms({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('work');
  const { type, startDate, endDate, payCurrency, payFrequency, annualLeaveDays, employment } =
    contract;
  return (
    <>
      <SectionHeader title={t('terms.title')} />
      <RowGroup>
        <DetailRow label={t('terms.type')} value={t(`types.${type}`)} />
        <DetailRow label={t('terms.start')} value={formatLongDate(startDate)} />
        <DetailRow
          label={t('terms.end')}
          value={endDate ? formatLongDate(endDate) : t('terms.noEnd')}
        />
        {type !== 'milestone' && (
          <DetailRow
            label={t('pay.baseSalary')}
            value={t(`rates.${payFrequency}`, {
              amount: formatAmount(contract.baseSalary, payCurrency),
            })}
          />
        )}
        {[...employment.allowances, ...employment.oneOffAllowances].map((allowance) => (
          <DetailRow
            key={allowance.id}
            label={allowance.name}
            value={t(`rates.${allowance.frequency}`, {
              amount: formatAmount(allowance.amount, payCurrency),
            })}
          />
        ))}
        <DetailRow
          label={t('terms.leave')}
          value={t('terms.leaveDays', {
            count: Number(annualLeaveDays),
            days: formatDecimal(annualLeaveDays),
          })}
        />
      </RowGroup>
    </>
  );
}
