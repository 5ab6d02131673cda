import type { ReactNode } from 'react';

import { FernWatermark } from '@/components/ui/FernMark';
import { Row, Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatCents } from '@/utils/money';

interface AmountCardProps {
  label: string;
  amountCents: number;
  caption: string;
  /** Shown beside the caption. */
  children?: ReactNode;
}

export function AmountCard({ label, amountCents, caption, children }: AmountCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack accessible gap="xs" style={styles.card}>
      <FernWatermark size={170} right={-24} top={-6} />
      <Typography variant="caption" color="onBrandSecondary">
        {label}
      </Typography>
      <Typography variant="amountLarge" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(amountCents)}
      </Typography>
      <Row justify="space-between">
        <Typography variant="caption" color="onBrandSecondary">
          {caption}
        </Typography>
        {children}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.featureCard,
    backgroundColor: colors.brand,
  },
}));
