import { type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hideToast, useToastStore } from '@/store/toast.store';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { playHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Typography } from './Typography';

const TOAST_DURATION_MS = 3500;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    playHaptic(toast.tone);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <Row accessible role="status" gap="sm" style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Icon
        name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
        color="background"
      />
      <Typography variant="bodyStrong" color="background">
        {toast.message}
      </Typography>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
