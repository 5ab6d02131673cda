import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contract } from '@/api/generated';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Tone } from '@/theme/colors';

const TONES = {
  pending_signature: 'warning',
  active: 'success',
  ended: 'neutral',
  terminated: 'danger',
  declined: 'neutral',
  withdrawn: 'neutral',
} satisfies Record<string, Tone>;

function getDisplayStatus({ status, signedAt, declinedAt }: Contract): keyof typeof TONES {
  if (status === 'terminated' && !signedAt) {
    return declinedAt ? 'declined' : 'withdrawn';
  }
  return status;
}

export function ContractStatusChip({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('work');
  const status = getDisplayStatus(contract);
  return <StatusChip label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
