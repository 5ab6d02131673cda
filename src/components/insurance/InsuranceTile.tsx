import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestPolicy } from '@/api/insurance.api';
import { SummaryTile, type SummaryTileProps } from '@/components/work/SummaryTile';
import { formatShortDate } from '@/utils/dates';

export function InsuranceTile(): ReactNode {
  const { t } = useTranslation('insurance');
  const navigation = useNavigation();
  const policy = useLatestPolicy().data;

  function summarizePolicy(): Pick<SummaryTileProps, 'value' | 'caption' | 'tone'> {
    if (policy?.status === 'lapsed') {
      return { value: t('statuses.lapsed'), caption: t('tile.buyAgain'), tone: 'warning' };
    }
    if (!policy || policy.hasEnded) {
      return {
        value: t(policy === undefined ? 'tile.unknown' : 'tile.none'),
        caption: t('tile.invitation'),
      };
    }
    const value = policy.plan.name;
    if (policy.lapsesOn) {
      return { value, caption: t('tile.overdue'), tone: 'warning' };
    }
    if (policy.endDate) {
      return { value, caption: t('tile.ends', { date: formatShortDate(policy.endDate) }) };
    }
    return { value, caption: t('insured', { count: policy.dependents.length }) };
  }

  return (
    <SummaryTile
      {...summarizePolicy()}
      icon="shield-checkmark-outline"
      label={t('tile.label')}
      onPress={() => navigation.navigate('Insurance')}
    />
  );
}
