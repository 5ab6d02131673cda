import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEarnings } from '@/api/documents.api';
import { ListRow } from '@/components/ui/ListRow';
import { RowDivider } from '@/components/ui/Surface';
import { formatMonth } from '@/utils/dates';

/** The entries to the documents, for a RowGroup. */
export function DocumentRows(): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const latestMonth = useEarnings().data?.at(-1)?.month;
  return (
    <>
      <ListRow
        hasChevron
        icon="cash-outline"
        title={t('payslips.title')}
        subtitle={
          latestMonth
            ? t('payslips.latest', { month: formatMonth(latestMonth) })
            : t('payslips.hint')
        }
        onPress={() => navigation.navigate('Payslips')}
      />
      <RowDivider />
      <ListRow
        hasChevron
        icon="reader-outline"
        title={t('statements.title')}
        subtitle={t('statements.hint')}
        onPress={() => navigation.navigate('Statements')}
      />
      <RowDivider />
      <ListRow
        hasChevron
        icon="ribbon-outline"
        title={t('income.title')}
        subtitle={t('income.hint')}
        onPress={() => navigation.navigate('ProofOfIncome')}
      />
    </>
  );
}
