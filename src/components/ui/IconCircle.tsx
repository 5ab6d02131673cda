import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';
import { radii, sizes } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface IconCircleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ name, size = sizes.iconCircle, tone }: IconCircleProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tone ? colors[`${tone}Background`] : colors.surfaceVariant;
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }}
    >
      <Icon name={name} size={size / 2} color={tone ?? 'link'} />
    </Stack>
  );
}
