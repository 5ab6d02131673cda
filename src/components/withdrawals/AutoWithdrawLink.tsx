import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Surface';

export function AutoWithdrawLink(): ReactNode {
  const { t } = useTranslation('withdrawals');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        hasChevron
        icon="repeat"
        title={t('destinations.autoWithdraw')}
        subtitle={t('destinations.autoWithdrawHint')}
        onPress={() => navigation.navigate('AutoWithdraw')}
      />
    </RowGroup>
  );
}
