import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contract } from '@/api/generated';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatAmount } from '@/utils/money';

import { ContractRow } from './ContractRow';

const MAX_LARGE_AMOUNT_LENGTH = 16;

/** An active contract with its monthly total. */
export function ContractCard({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('work');
  const styles = useStyles();
  const navigation = useNavigation();
  const total = formatAmount(contract.employment.totalMonthly, contract.payCurrency);
  return (
    <Surface gap="none" style={styles.card}>
      <ContractRow contract={contract} />
      <Touchable
        onPress={() => navigation.navigate('PayDetails', { contractId: contract.id })}
        style={styles.strip}
      >
        <Row wrap gap="xs" justify="space-between">
          {contract.type === 'milestone' ? (
            <Typography variant="name">{t('pay.byMilestone')}</Typography>
          ) : (
            <Stack gap="none">
              <Typography variant="caption" color="textSecondary">
                {t('pay.total')}
              </Typography>
              <Typography
                variant={total.length > MAX_LARGE_AMOUNT_LENGTH ? 'name' : 'amount'}
                maxFontSizeMultiplier={1.3}
              >
                {total}
              </Typography>
            </Stack>
          )}
          <Typography variant="bodyStrong" color="link">
            {t('pay.title')}
          </Typography>
        </Row>
      </Touchable>
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, paddingTop: spacing.xs },
  strip: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
}));
