import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmEmail } from '@/api/contracts.api';
import { isRefusal } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ErrorState } from '@/components/ui/ErrorState';
import { ResultView } from '@/components/ui/ResultView';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { ConfirmEmailCard } from '@/components/work/ConfirmEmailCard';

/** The target of the emailed confirmation link. */
export function ConfirmEmailScreen({ route }: StaticScreenProps<{ token: string }>): ReactNode {
  const { t } = useTranslation(['work', 'common']);
  const navigation = useNavigation();
  const { token } = route.params;
  const { mutate: confirmEmail, error, isSuccess } = useConfirmEmail();

  useEffect(() => confirmEmail({ token }), [confirmEmail, token]);

  function renderOutcome(): ReactNode {
    if (isSuccess) {
      return <ResultView title={t('email.confirmedTitle')} message={t('email.confirmedMessage')} />;
    }
    if (isRefusal(error)) {
      return (
        <>
          <ErrorNotice error={error} />
          <ConfirmEmailCard />
        </>
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={() => confirmEmail({ token })} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock height={180} />
      </Skeleton>
    );
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('email.title')} leading="none" />}
      footer={
        <Button
          label={t(isSuccess ? 'common:continue' : 'common:close')}
          onPress={navigation.goBack}
        />
      }
    >
      {renderOutcome()}
    </ScrollScreen>
  );
}
