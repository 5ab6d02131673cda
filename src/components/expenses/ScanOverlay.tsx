import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';

const SCAN_DURATION_MS = 1100;
const LINE_THICKNESS = 3;

/** A spinner and a moving line over a receipt. Under reduced motion the line stays out of view. */
export function ScanOverlay({ label, height }: { label: string; height: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const offset = useSharedValue(-LINE_THICKNESS);
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withRepeat(withTiming(height, { duration: SCAN_DURATION_MS }), -1, true));
  }, [height, offset]);

  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.line, lineStyle]} />
      <ActivityIndicator aria-label={label} color={colors.onBrand} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.scrim,
  },
  line: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: LINE_THICKNESS,
    backgroundColor: colors.brandAccent,
  },
}));
