import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'progressFill',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const bar = { height: spacing.sm, borderRadius: radii.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.progressTrack }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
