import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/api/session.api';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { useOutboxItems } from '@/store/outbox.store';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const signOut = useSignOut();
  const draftCount = useOutboxItems().length;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    signOut.mutate();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('common:signOut')}
        isLoading={signOut.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      >
        {draftCount > 0 && (
          <Notice
            tone="warning"
            title={t('signOut.draftsTitle', { count: draftCount })}
            message={t('signOut.draftsMessage')}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
