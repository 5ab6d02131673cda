import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestPolicy } from '@/api/insurance.api';
import { PolicyCard } from '@/components/insurance/PolicyCard';
import { Button } from '@/components/ui/Button';
import { ResultView } from '@/components/ui/ResultView';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function InsuranceResultScreen(): ReactNode {
  const { t } = useTranslation(['insurance', 'common']);
  const navigation = useNavigation();
  const policy = useLatestPolicy().data;
  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} leading="none" />}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      <ResultView title={t('result.title')} message={t('result.message')}>
        {policy && <PolicyCard policy={policy} />}
      </ResultView>
    </ScrollScreen>
  );
}
