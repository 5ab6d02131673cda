import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { spacing, TRANSITION_MS } from '@/theme/metrics';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;

/** Limits an offset, in unscaled points, so that the content still covers a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (1 - 1 / scale)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms its children by pinch, double tap or buttons, and pans them by dragging. */
export function ZoomView({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('expenses');
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateScale(newScale: number): void {
    'worklet';
    scale.set(withTiming(clamp(newScale, 1, MAX_SCALE), { duration: TRANSITION_MS }));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { width, height } = viewport.get();
        offsetX.set(clampOffset(offsetX.get() + changeX / scale.get(), width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY / scale.get(), height, scale.get()));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(spacing.xl)
      .onStart(() => {
        animateScale(scale.get() > 1 ? 1 : ZOOM_STEP);
      }),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offsetX.get(), viewport.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), viewport.get().height, scale.get()) },
    ],
  }));

  // On Android a modal is outside the app's own GestureHandlerRootView.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            viewport.set({ width: layout.width, height: layout.height })
          }
          style={styles.viewport}
        >
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Row justify="center" style={styles.controls}>
        <IconButton
          variant="outlined"
          icon="remove"
          label={t('receipt.zoomOut')}
          onPress={() => animateScale(scale.get() / ZOOM_STEP)}
        />
        <IconButton
          variant="outlined"
          icon="add"
          label={t('receipt.zoomIn')}
          onPress={() => animateScale(scale.get() * ZOOM_STEP)}
        />
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  controls: { padding: spacing.md },
});
