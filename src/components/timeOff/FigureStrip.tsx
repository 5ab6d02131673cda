import type { ReactNode } from 'react';

import { Columns } from '@/components/ui/Columns';
import { Figure, type FigureProps } from '@/components/ui/Figure';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

export function FigureStrip({ figures }: { figures: readonly FigureProps[] }): ReactNode {
  const styles = useStyles();
  return (
    <Columns style={styles.strip}>
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} variant="bodyStrong" align="center" />
      ))}
    </Columns>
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
