import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const APPEARANCES: Record<
  ButtonVariant | 'disabled',
  Record<'background' | 'border' | 'content', ColorName>
> = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceVariant', border: 'border', content: 'link' },
  danger: { background: 'dangerBackground', border: 'dangerBackground', content: 'danger' },
  disabled: { background: 'progressTrack', border: 'progressTrack', content: 'textSecondary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, border, content } =
    APPEARANCES[isDisabled && !isLoading ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <Typography variant="bodyStrong" color={content} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
  },
});
