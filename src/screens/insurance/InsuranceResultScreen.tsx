import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestPolicy } from '@/api/insurance.api';
import { PolicyCard } from '@/components/insurance/PolicyCard';
import { ResultScreen } from '@/components/ui/ResultScreen';

export function InsuranceResultScreen(): ReactNode {
  const { t } = useTranslation('insurance');
  const policy = useLatestPolicy().data;
  return (
    <ResultScreen headerTitle={t('title')} title={t('result.title')} message={t('result.message')}>
      {policy && <PolicyCard policy={policy} />}
    </ResultScreen>
  );
}
