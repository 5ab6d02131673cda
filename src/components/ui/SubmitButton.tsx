import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';
import { Stack } from './Stack';

/** The button of a write that needs the server: blocked while offline, with the last error. */
export function SubmitButton({
  error,
  isDisabled,
  ...buttonProps
}: ButtonProps & { error?: unknown }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Stack gap="sm">
      {isOnline ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.blocked')}
        />
      )}
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
    </Stack>
  );
}
