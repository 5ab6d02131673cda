import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

/** Lays its children out from top to bottom. */
export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout = {
    rowGap: spacing[gap],
    columnGap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, fill && { flex: 1 }, style]} />;
}

/** Lays its children out side by side. */
export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack align="center" {...stackProps} style={[layout, style]} />;
}
