import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';

import type { FieldBinding } from '@/hooks/useForm';
import { sizes, spacing } from '@/theme/metrics';
import { inputTextStyle, MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles, useColors, useThemeName } from '@/theme/useColors';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Typography } from './Typography';

const LABEL_HEIGHT = 16;

export type TextFieldProps = FieldProps &
  FieldBinding &
  Omit<TextInputProps, keyof FieldBinding | 'onChangeText' | 'onFocus' | 'style'>;

/** A text input whose label floats above the value once it is focused or filled. */
export function TextField({
  label,
  error,
  hint,
  isHighlighted,
  value,
  onChange,
  onBlur,
  placeholder,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const isLabelFloating = isFocused || value !== '';
  const labelHeight = LABEL_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <FieldFrame error={error} hint={hint} isHighlighted={isHighlighted} isFocused={isFocused}>
      <View>
        <View aria-hidden style={[styles.label, !isLabelFloating && styles.restingLabel]}>
          <Typography
            variant={isLabelFloating ? 'label' : 'body'}
            color="textSecondary"
            numberOfLines={1}
          >
            {label}
          </Typography>
        </View>
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          placeholder={isFocused ? placeholder : undefined}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { paddingTop: spacing.sm + labelHeight }]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  restingLabel: { bottom: spacing.sm, justifyContent: 'center' },
  input: {
    ...inputTextStyle,
    minHeight: sizes.inputContent,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    color: colors.text,
  },
}));
