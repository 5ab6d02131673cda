import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ResultView, type ResultViewProps } from './ResultView';
import { StackHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

/** The last screen of a flow. Its Done button returns to the screen below. */
export function ResultScreen({
  headerTitle,
  ...viewProps
}: ResultViewProps & { headerTitle?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollScreen
      header={headerTitle ? <StackHeader title={headerTitle} leading="none" /> : null}
      footer={<Button label={t('done')} onPress={navigation.goBack} />}
    >
      <ResultView {...viewProps} />
    </ScrollScreen>
  );
}
