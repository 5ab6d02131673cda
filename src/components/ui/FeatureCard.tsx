import type { ReactNode } from 'react';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Stack, type StackProps } from './Stack';

/** The green card at the top of a screen. Its text uses the `onBrand` colours. */
export function FeatureCard({ style, ...stackProps }: StackProps): ReactNode {
  const styles = useStyles();
  return <Stack {...stackProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.featureCard,
    backgroundColor: colors.brand,
  },
}));
