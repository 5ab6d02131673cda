import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewDestinationRequest } from '@/api/generated';
import { usePayoutTerms, useRevealDestination, useUpdateDestination } from '@/api/withdrawals.api';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryContent';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/store/toast.store';

import { DestinationEditor } from './DestinationEditor';

export function DestinationEditScreen({
  route,
}: StaticScreenProps<{ destinationId: string }>): ReactNode {
  const { t } = useTranslation('withdrawals');
  const navigation = useNavigation();
  const { destinationId } = route.params;
  const terms = usePayoutTerms();
  const update = useUpdateDestination(destinationId);
  const { data: destination, mutate: revealDestination, isPending, error } = useRevealDestination();
  const method = terms.data?.methods.find(({ type }) => type === destination?.type);

  useEffect(() => revealDestination(destinationId), [revealDestination, destinationId]);

  async function saveDestination(request: NewDestinationRequest): Promise<void> {
    await update.mutateAsync(request);
    showToast(t('destinations.saved'));
    // The worker may have closed the form during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!destination || !method) {
    return (
      <ScrollScreen
        header={<StackHeader title={t('form.editTitle')} leading="close" />}
        footer={
          <SubmitButton
            icon="finger-print"
            label={t('form.unlock')}
            isLoading={isPending}
            error={error}
            onPress={() => revealDestination(destinationId)}
          />
        }
      >
        {terms.data ? (
          <EmptyState
            icon="lock-closed-outline"
            title={t('form.lockedTitle')}
            message={t('form.lockedMessage')}
          />
        ) : (
          <QueryStatus query={terms} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <DestinationEditor
      title={t('form.editTitle')}
      method={method}
      initialValues={{
        ...destination,
        accountFormat: destination.details.accountNumber ? 'accountNumber' : 'iban',
      }}
      onSave={saveDestination}
    />
  );
}
