import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession, useSignOut } from '@/api/session.api';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { IconCircle } from '@/components/ui/IconCircle';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { ConfirmEmailCard } from '@/components/work/ConfirmEmailCard';

const POLL_INTERVAL_MS = 15_000;

export function AwaitingInvitationScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const navigation = useNavigation();
  const session = useSession({ refetchInterval: POLL_INTERVAL_MS });
  const signOut = useSignOut();
  const [checkStatus, setCheckStatus] = useState<'idle' | 'checking' | 'checked'>('idle');

  async function checkForContract(): Promise<void> {
    setCheckStatus('checking');
    const { isSuccess } = await session.refetch();
    setCheckStatus(isSuccess ? 'checked' : 'idle');
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('common:appName')} leading="none" />}
      queries={[session]}
      footer={
        <>
          {checkStatus === 'checked' && <Notice tone="info" message={t('awaiting.nothingYet')} />}
          <SubmitButton
            label={t('awaiting.checkAgain')}
            isLoading={checkStatus === 'checking'}
            onPress={checkForContract}
          />
          <Button
            variant="secondary"
            label={t('common:signOut')}
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
          />
        </>
      }
    >
      <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <Stack align="center">
          <IconCircle name="mail-unread-outline" tone="success" size={88} />
          <Headline title={t('awaiting.title')} message={t('awaiting.message')} />
        </Stack>
        <QueryContent query={session} skeleton={<SkeletonRows rowCount={1} />}>
          {({ user }) => (
            <RowGroup>
              <ListRow leading={<Avatar name={user.fullName} />} title={user.fullName}>
                <Typography selectable variant="caption" color="textSecondary">
                  {user.email}
                </Typography>
              </ListRow>
            </RowGroup>
          )}
        </QueryContent>
        <ConfirmEmailCard />
        <LinkButton
          color="danger"
          label={t('awaiting.deleteData')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </Stack>
    </ScrollScreen>
  );
}
