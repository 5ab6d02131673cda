import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Stack';

export function QuickActions(): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      <ActionTile
        icon="arrow-up"
        label={t('home.withdraw')}
        onPress={() => navigation.navigate('Withdraw')}
      />
      <ActionTile
        icon="scan-outline"
        label={t('home.addExpense')}
        onPress={() => navigation.navigate('ExpenseForm')}
      />
      <ActionTile
        icon="sunny-outline"
        label={t('home.requestTimeOff')}
        onPress={() => navigation.navigate('TimeOffForm')}
      />
    </Row>
  );
}
