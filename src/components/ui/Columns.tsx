import { Children, type ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Stack, type StackProps } from './Stack';

/** Gives its children equal widths side by side, or one row each when the text is large. */
export function Columns({
  gap = 'sm',
  style,
  children,
}: Pick<StackProps, 'gap' | 'style' | 'children'>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Stack gap={gap} style={[{ flexDirection: isLargeText ? 'column' : 'row' }, style]}>
      {Children.map(children, (child) => (
        <Stack fill={!isLargeText}>{child}</Stack>
      ))}
    </Stack>
  );
}
