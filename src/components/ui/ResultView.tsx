import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/metrics';
import { playHaptic } from '@/utils/haptics';

import { Headline } from './Headline';
import { IconCircle } from './IconCircle';
import { Stack } from './Stack';

export interface ResultViewProps {
  title: string;
  message: string;
  /** A summary below the message. */
  children?: ReactNode;
}

/** The success mark at the end of a flow, centred in a ScrollScreen. */
export function ResultView({ title, message, children }: ResultViewProps): ReactNode {
  const scale = useSharedValue(0.4);
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(title);
  useEffect(() => {
    playHaptic('success');
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.55 }));
  }, [scale]);

  return (
    <Stack gap="xl" justify="center" style={styles.container}>
      <Stack gap="sm" align="center">
        <Animated.View style={[styles.mark, markStyle]}>
          <IconCircle name="checkmark" tone="success" size={88} />
        </Animated.View>
        <Headline title={title} message={message} />
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  mark: { marginVertical: spacing.sm },
});
