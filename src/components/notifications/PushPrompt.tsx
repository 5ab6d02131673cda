import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermission, useRequestPushPermission } from '@/api/push.api';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { dismissPushPrompt, usePreferencesStore } from '@/store/preferences.store';

/** Explains pushes before the system asks, which iOS does only once. Hidden after any answer. */
export function PushPrompt(): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'prompt' });
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();
  const isDismissed = usePreferencesStore((state) => state.isPushPromptDismissed);
  if (permission !== 'undetermined' || isDismissed) {
    return null;
  }

  function acceptPrompt(): void {
    dismissPushPrompt();
    requestPermission();
  }

  return (
    <Surface>
      <Row>
        <IconCircle name="notifications-outline" />
        <Stack fill gap="none">
          <Typography variant="bodyStrong">{t('title')}</Typography>
          <Typography variant="caption" color="textSecondary">
            {t('message')}
          </Typography>
        </Stack>
      </Row>
      <Columns>
        <Button variant="secondary" label={t('dismiss')} onPress={dismissPushPrompt} />
        <Button label={t('accept')} onPress={acceptPrompt} />
      </Columns>
    </Surface>
  );
}
