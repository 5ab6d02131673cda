import type { ReactNode } from 'react';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function ChoiceChip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
}: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'link';
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Typography variant="captionStrong" color={color}>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
