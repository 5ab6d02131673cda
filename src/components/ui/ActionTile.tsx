import type { ReactNode } from 'react';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** One of the equally wide actions in a `<Row gap="sm" align="stretch">`. */
export function ActionTile({ icon, label, onPress, isDisabled }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.tile}>
      <IconCircle name={icon} tone={isDisabled ? 'neutral' : undefined} />
      <Typography
        variant="captionStrong"
        color={isDisabled ? 'textSecondary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
