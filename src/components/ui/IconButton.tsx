import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.plain, styles[variant]]}>
      <Icon name={icon} size={22} color={variant === 'filled' ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: { alignItems: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.primary },
}));
