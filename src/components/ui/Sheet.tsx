import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppState } from '@/hooks/useAppState';
import { radii, spacing, TRANSITION_MS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Typography } from './Typography';

const SLIDE_DISTANCE = 80;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Fills the screen and leaves scrolling to the children, for a list. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** A modal bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactNode {
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  isFullHeight,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_MS })), [offset]);
  useEffect(() => Keyboard.dismiss(), []);
  // The blur that hides the app in the app switcher of iOS does not cover a modal.
  const isConcealed = ['inactive', 'background'].includes(useAppState());

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          isConcealed && styles.concealed,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Row>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
  concealed: { opacity: 0 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
