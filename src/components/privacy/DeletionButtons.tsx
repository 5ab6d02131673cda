import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelDeletion, useRequestDeletion } from '@/api/privacy.api';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/store/toast.store';

import { DeletionScope } from './DeletionScope';

export function CancelDeletionButton(): ReactNode {
  const { t } = useTranslation('privacy');
  const { mutate, isPending, error } = useCancelDeletion();

  function cancelRequest(): void {
    mutate(undefined, { onSuccess: () => showToast(t('progress.cancelled')) });
  }

  return (
    <SubmitButton
      label={t('progress.cancel')}
      isLoading={isPending}
      error={error}
      onPress={cancelRequest}
    />
  );
}

export function RequestDeletionButton({ isBlocked }: { isBlocked: boolean }): ReactNode {
  const { t } = useTranslation('privacy');
  const requestDeletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function submitRequest(): void {
    requestDeletion.mutate(undefined, { onSuccess: () => showToast(t('confirmation.done')) });
  }
  return (
    <>
      <SubmitButton
        variant="danger"
        label={t('deletion.title')}
        isDisabled={isBlocked}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('confirmation.title')}
        message={t('confirmation.message')}
        confirmLabel={t('confirmation.confirm')}
        cancelLabel={t('confirmation.keep')}
        mutation={requestDeletion}
        onConfirm={submitRequest}
        onClose={() => setIsConfirming(false)}
      >
        <DeletionScope />
      </ConfirmationSheet>
    </>
  );
}
