import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { StackHeader } from './ScreenHeader';
import { Stack } from './Stack';

export interface ScreenFrameProps {
  /** A title for the default StackHeader, or a header element. */
  header: ReactNode;
  /** The main actions. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  onFooterHeightChange?: (height: number) => void;
  children?: ReactNode;
}

/** Background, safe areas, header and footer, around content that does not scroll by itself. */
export function ScreenFrame({
  header,
  footer,
  onFooterHeightChange,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {typeof header === 'string' ? <StackHeader title={header} /> : header}
      <Stack fill>{children}</Stack>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Stack
            gap="sm"
            onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
