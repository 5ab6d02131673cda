import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

// Text that is large already grows less, as the platforms' own titles do.
const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'amountInput', 'amountLarge', 'amount'];

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        // With a fixed line height, iOS can find that no size fits, and then draws 4-point text.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
    />
  );
}
