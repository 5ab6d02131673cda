import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

import { Stack } from './Stack';
import { Typography } from './Typography';

export interface FigureProps {
  label: string;
  value: string;
  variant?: TextVariant;
  color?: ColorName;
  labelColor?: ColorName;
  align?: 'center';
  /** Takes an equal share of its Row. */
  fill?: boolean;
}

/** A value below its label. A screen reader reads the two as one element. */
export function Figure({
  label,
  value,
  variant = 'amount',
  color,
  labelColor = 'textSecondary',
  align,
  fill,
}: FigureProps): ReactNode {
  // An amount has no space at which to wrap, so it shrinks.
  const isUnbreakable = !value.includes(' ');

  return (
    <Stack
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      fill={fill}
      gap="none"
      justify="space-between"
    >
      <Typography variant="caption" color={labelColor} align={align}>
        {label}
      </Typography>
      <Typography
        variant={variant}
        color={color}
        align={align}
        numberOfLines={isUnbreakable ? 1 : undefined}
        adjustsFontSizeToFit={isUnbreakable}
      >
        {value}
      </Typography>
    </Stack>
  );
}
