import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Typography } from './Typography';

export function StatusChip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Background`] }]}>
      <Typography variant="chip" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill },
});
