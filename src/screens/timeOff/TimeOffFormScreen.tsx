import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOffLeaveType } from '@/api/generated';
import { OutboxFormHeader } from '@/components/outbox/OutboxFormHeader';
import { SignedContractGate } from '@/components/outbox/SignedContractGate';
import { useOutboxItems } from '@/store/outbox.store';

import { TimeOffForm } from './TimeOffForm';

/** `itemId` edits an outbox item. The others preset a new request. */
type Params = { itemId?: string; contractId?: string; leaveType?: TimeOffLeaveType } | undefined;

export function TimeOffFormScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { itemId, contractId, leaveType = 'annual' } = route.params ?? {};
  const { t } = useTranslation('timeOff');
  const timeOffItems = useOutboxItems().filter((item) => item.kind === 'timeOff');
  // Sending removes the item from the outbox while the form is still mounted.
  const [item] = useState(() => timeOffItems.find(({ id }) => id === itemId));
  const emptyValues = { leaveType, startDate: '', endDate: '', halfDay: false, note: '' };

  return (
    <SignedContractGate header={<OutboxFormHeader title={t('form.title')} />}>
      {(contracts) => (
        <TimeOffForm
          item={item}
          contracts={contracts}
          initialValues={
            item?.values ?? { ...emptyValues, contractId: contractId ?? contracts[0].id }
          }
        />
      )}
    </SignedContractGate>
  );
}
