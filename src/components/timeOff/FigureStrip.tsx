import type { ReactNode } from 'react';

import { Row, Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

export function FigureStrip({ figures }: { figures: readonly Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch" style={styles.strip}>
      {figures.map(({ label, value, color }) => (
        <Stack
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          fill
          gap="none"
          justify="space-between"
        >
          <Typography variant="caption" color="textSecondary" align="center">
            {label}
          </Typography>
          <Typography variant="bodyStrong" color={color} align="center">
            {value}
          </Typography>
        </Stack>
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
