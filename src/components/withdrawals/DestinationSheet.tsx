import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination } from '@/api/generated';
import { useDestinations } from '@/api/withdrawals.api';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';

import { DestinationComparison } from './DestinationComparison';

interface DestinationSheetProps {
  /** If set, only destinations in this currency are offered. */
  currency?: string;
  amountCents: number;
  onSelect: (destination: Destination) => void;
  onAdd: () => void;
  onClose: () => void;
}

export function DestinationSheet({
  currency,
  amountCents,
  onSelect,
  onAdd,
  onClose,
}: DestinationSheetProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  const { data: allDestinations = [] } = useDestinations();
  const destinations = allDestinations.filter(
    (destination) => !currency || destination.currency === currency,
  );
  return (
    <Sheet
      isVisible
      title={currency ? t('amount.receiveInCurrency', { currency }) : t('choose.heading')}
      onClose={onClose}
    >
      {destinations.length > 0 ? (
        <DestinationComparison
          destinations={destinations}
          amountCents={amountCents}
          onSelect={(destination) => {
            onClose();
            onSelect(destination);
          }}
        />
      ) : (
        <Typography color="textSecondary">
          {t('amount.noDestinationInCurrency', { currency })}
        </Typography>
      )}
      <Button
        variant={destinations.length > 0 ? 'secondary' : 'primary'}
        icon="add"
        label={currency ? t('destinations.addInCurrency', { currency }) : t('destinations.add')}
        onPress={() => {
          onClose();
          onAdd();
        }}
      />
    </Sheet>
  );
}
