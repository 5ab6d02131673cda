import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryState } from '@/api/queryState';
import { spacing } from '@/theme/metrics';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps extends Pick<ScreenFrameProps, 'header' | 'footer' | 'children'> {
  /** Refetched on pull to refresh and when the screen regains focus. */
  queries?: readonly QueryState[];
}

/** A screen whose content scrolls and keeps the focused field above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  queries = [],
  children,
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(queries);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame header={header} footer={footer} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.md,
          paddingHorizontal: spacing.lg,
          paddingTop: spacing.xs,
          paddingBottom: spacing.xl + (footer ? 0 : insets.bottom),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
