import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionOverview } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowGroup } from '@/components/ui/Surface';

/** What a deletion would end. None of it blocks the request. */
export function OpenItems({ overview }: { overview: DeletionOverview }): ReactNode {
  const { t } = useTranslation('privacy');
  const { openContracts, insurancePlanName, unpaidExpenseCount } = overview;
  if (openContracts.length === 0 && insurancePlanName === null && unpaidExpenseCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('open.title')} />
      <RowGroup>
        {openContracts.map(({ id, role, employerName }) => (
          <ListRow
            key={id}
            icon="document-text-outline"
            title={t('open.contract', { role, employerName })}
            subtitle={t('open.contractOutcome')}
          />
        ))}
        {insurancePlanName !== null && (
          <ListRow
            icon="shield-checkmark-outline"
            title={insurancePlanName}
            subtitle={t('open.policyOutcome')}
          />
        )}
        {unpaidExpenseCount > 0 && (
          <ListRow
            icon="receipt-outline"
            title={t('open.expenses', { count: unpaidExpenseCount })}
            subtitle={t('open.expensesOutcome')}
          />
        )}
      </RowGroup>
    </>
  );
}
