import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ResultView } from '@/components/ui/ResultView';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function CardResult({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={null} footer={<Button label={t('done')} onPress={navigation.goBack} />}>
      <ResultView title={title} message={message} />
    </ScrollScreen>
  );
}
