import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '@/components/ui/Headline';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { RowGroup } from '@/components/ui/Surface';
import { spacing } from '@/theme/metrics';

const BENEFITS = [
  { name: 'amount', icon: 'pie-chart-outline' },
  { name: 'rate', icon: 'swap-horizontal' },
  { name: 'premium', icon: 'shield-checkmark-outline' },
] as const;

export function AutoWithdrawIntro(): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  return (
    <>
      <Stack gap="sm" align="center" style={{ paddingVertical: spacing.lg }}>
        <IconCircle name="repeat" size={72} tone="success" />
        <Headline title={t('intro.title')} message={t('intro.message')} />
      </Stack>
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`intro.${name}Title`)}
            subtitle={t(`intro.${name}Message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
