import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDestinations } from '@/api/withdrawals.api';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { QueryStatus } from '@/components/ui/QueryContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { DestinationSheet } from '@/components/withdrawals/DestinationSheet';
import { NoDestinations } from '@/components/withdrawals/NoDestinations';
import { getDestinationName } from '@/components/withdrawals/payoutTerms';
import type { FieldBinding } from '@/hooks/useForm';
import { sizes } from '@/theme/metrics';

interface DestinationFieldProps extends FieldBinding {
  /** The amount for which the fees are compared. */
  amountCents: number;
}

export function DestinationField({
  value,
  error,
  onChange,
  amountCents,
}: DestinationFieldProps): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  const navigation = useNavigation();
  const destinations = useDestinations();
  const [isChoosing, setIsChoosing] = useState(false);
  const addDestination = (): void => navigation.navigate('DestinationForm');

  if (!destinations.data) {
    const skeleton = <SkeletonBlock height={sizes.input} radius="input" />;
    return <QueryStatus query={destinations} skeleton={skeleton} />;
  }
  if (destinations.data.length === 0) {
    return (
      <>
        <NoDestinations onAdd={addDestination} />
        {error ? <Notice tone="danger" message={error} /> : null}
      </>
    );
  }

  const selected = destinations.data.find(({ id }) => id === value);
  return (
    <>
      <PickerField
        label={t('form.destination')}
        text={selected ? getDestinationName(selected) : ''}
        hint={selected?.summary}
        error={error}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <DestinationSheet
          amountCents={amountCents}
          onSelect={({ id }) => onChange(id)}
          onAdd={addDestination}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
