import type { ReactNode } from 'react';

import { radii, sizes } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { getInitials } from '@/utils/text';

import { Stack } from './Stack';
import { Typography } from './Typography';

interface AvatarProps {
  name: string;
  kind?: 'person' | 'company';
  size?: number;
}

export function Avatar({
  name,
  kind = 'person',
  size = sizes.touchTarget,
}: AvatarProps): ReactNode {
  const colors = useColors();
  const tone = kind === 'person' ? 'success' : 'info';
  const shape = {
    width: size,
    height: size,
    borderRadius: kind === 'person' ? radii.pill : radii.input,
    backgroundColor: colors[`${tone}Background`],
  };
  return (
    <Stack aria-hidden align="center" justify="center" style={shape}>
      <Typography
        variant={size > sizes.button ? 'amount' : 'bodyStrong'}
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </Stack>
  );
}
