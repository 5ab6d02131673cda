import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendConfirmationLink } from '@/api/contracts.api';
import { useSession } from '@/api/session.api';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row, Stack } from '@/components/ui/Stack';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { showToast } from '@/store/toast.store';

/** Offers the confirmation link. Renders nothing once the worker's address is confirmed. */
export function ConfirmEmailCard(): ReactNode {
  const { t } = useTranslation('work');
  const user = useSession().data?.user;
  const sendLink = useSendConfirmationLink();
  if (!user || user.isEmailConfirmed) {
    return null;
  }
  const step = sendLink.isSuccess ? 'sent' : 'unsent';
  return (
    <Surface>
      <Row align="flex-start">
        <IconCircle name="mail-outline" tone="warning" />
        <Stack fill gap="none">
          <Typography role="heading" variant="bodyStrong">
            {t(`email.${step}.title`)}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {t(`email.${step}.message`, { email: user.email })}
          </Typography>
        </Stack>
      </Row>
      <SubmitButton
        variant="secondary"
        label={t(`email.${step}.action`)}
        error={sendLink.error}
        isLoading={sendLink.isPending}
        onPress={() =>
          sendLink.mutate(undefined, { onSuccess: () => showToast(t('email.sentToast')) })
        }
      />
    </Surface>
  );
}
