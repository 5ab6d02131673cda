import type { ReactNode } from 'react';

import { Figure, type FigureProps } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Stack';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

export function FigureStrip({ figures }: { figures: readonly FigureProps[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch" style={styles.strip}>
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} fill variant="bodyStrong" align="center" />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
}));
