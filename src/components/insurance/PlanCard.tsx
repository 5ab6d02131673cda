import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InsurancePlan } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatRoundCents } from '@/utils/money';

import { BenefitList } from './BenefitList';

interface PlanCardProps {
  plan: InsurancePlan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ plan, isSelected, onSelect }: PlanCardProps): ReactNode {
  const { t } = useTranslation('insurance');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { name, tier, premiumCents, dependentPremiumCents } = plan;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Surface style={[styles.card, isSelected && styles.selected]}>
        <Stack style={styles.marker}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'progressFill' : 'textSecondary'}
          />
        </Stack>
        <Stack fill>
          <Row wrap={isLargeText} gap="sm">
            <Stack fill gap="none" style={isLargeText && styles.fullWidth}>
              <Typography variant="name">
                {name.includes(tier) ? name : `${name} · ${tier}`}
              </Typography>
              <Typography variant="caption" color="textSecondary">
                {t('plans.perDependent', { amount: formatRoundCents(dependentPremiumCents) })}
              </Typography>
            </Stack>
            <Row gap="xs" align="baseline">
              <Typography variant="amount">{formatRoundCents(premiumCents)}</Typography>
              <Typography variant="caption" color="textSecondary">
                {t('plans.perMonth')}
              </Typography>
            </Row>
          </Row>
          <BenefitList plan={plan} />
        </Stack>
      </Surface>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row' },
  // The padding offsets the wider border, so that selecting a plan moves nothing.
  selected: { borderWidth: 2, borderColor: colors.progressFill, padding: spacing.lg - 1 },
  fullWidth: { minWidth: '100%' },
  marker: { paddingTop: spacing.sm },
}));
