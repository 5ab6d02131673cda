import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination } from '@/api/generated';
import { useDeleteDestination, useDestinations } from '@/api/withdrawals.api';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Row, Stack } from '@/components/ui/Stack';
import { RowGroup } from '@/components/ui/Surface';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { AutoWithdrawLink } from '@/components/withdrawals/AutoWithdrawLink';
import { DestinationRow, VerificationChip } from '@/components/withdrawals/DestinationRow';
import { NoDestinations } from '@/components/withdrawals/NoDestinations';
import { getDestinationName } from '@/components/withdrawals/payoutTerms';
import { showToast } from '@/store/toast.store';
import { spacing } from '@/theme/metrics';

export function DestinationsScreen(): ReactNode {
  const { t } = useTranslation('withdrawals');
  const navigation = useNavigation();
  const query = useDestinations();

  function addDestination(): void {
    navigation.navigate('DestinationForm');
  }

  return (
    <ScrollScreen header={t('destinations.title')} queries={[query]}>
      <QueryContent query={query}>
        {(destinations) =>
          destinations.length === 0 ? (
            <NoDestinations onAdd={addDestination} />
          ) : (
            <>
              <RowGroup>
                {destinations.map((destination) => (
                  <EditableDestination key={destination.id} destination={destination} />
                ))}
              </RowGroup>
              <Button
                variant="secondary"
                icon="add"
                label={t('destinations.add')}
                onPress={addDestination}
              />
              <AutoWithdrawLink />
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function EditableDestination({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation(['withdrawals', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteDestination();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteDestination(): void {
    deletion.mutate(destination.id, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('destinations.deleted'));
      },
    });
  }

  return (
    <>
      <SwipeToDelete onDelete={() => setIsConfirming(true)}>
        <Row gap="none" style={{ paddingRight: spacing.sm }}>
          <Stack fill>
            <DestinationRow
              destination={destination}
              onPress={() =>
                navigation.navigate('DestinationEdit', { destinationId: destination.id })
              }
            >
              <Row style={{ marginTop: spacing.xs }}>
                <VerificationChip destination={destination} />
              </Row>
            </DestinationRow>
          </Stack>
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('destinations.deleteNamed', { name: getDestinationName(destination) })}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </SwipeToDelete>
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('destinations.deleteTitle')}
        message={t('destinations.deleteMessage')}
        confirmLabel={t('common:delete')}
        mutation={deletion}
        onConfirm={deleteDestination}
        onClose={() => setIsConfirming(false)}
      >
        <RowGroup>
          <DestinationRow destination={destination} />
        </RowGroup>
      </ConfirmationSheet>
    </>
  );
}
