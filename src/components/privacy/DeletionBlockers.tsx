import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionBlocker, DeletionBlockerCode } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';

const BLOCKER_ACTIONS = {
  balance: { icon: 'wallet-outline', routeName: 'Withdraw' },
  small_balance: { icon: 'wallet-outline', routeName: 'ClosingWithdrawal' },
  pending_withdrawal: { icon: 'time-outline', routeName: 'Transactions' },
  pending_card_spend: { icon: 'card-outline', routeName: 'Transactions' },
} as const satisfies Record<DeletionBlockerCode, { icon: IconName; routeName: string }>;

export function DeletionBlockers({ blockers }: { blockers: DeletionBlocker[] }): ReactNode {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  return blockers.map(({ code, reason }) => (
    <Surface key={code}>
      <Row>
        <IconCircle name={BLOCKER_ACTIONS[code].icon} tone="warning" />
        <Typography>{reason}</Typography>
      </Row>
      <Button
        variant="secondary"
        label={t(`blockers.${code}`)}
        onPress={() => navigation.navigate(BLOCKER_ACTIONS[code].routeName)}
      />
    </Surface>
  ));
}
