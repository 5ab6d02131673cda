import type { ReactNode } from 'react';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Row } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography
              variant="captionStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: spacing.xs, borderRadius: radii.button, backgroundColor: colors.progressTrack },
  segment: { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radii.button - spacing.xs },
  selected: { backgroundColor: colors.surface },
}));
