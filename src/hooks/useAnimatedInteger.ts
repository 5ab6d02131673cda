import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const COUNT_DURATION_MS = 600;

/** Counts from the previous `target` to the new one, and always ends on it exactly. */
export function useAnimatedInteger(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(target));
  const [displayedValue, setDisplayedValue] = useState(target);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const listenerId = animatedValue.addListener(({ value }) =>
      setDisplayedValue(Math.round(value)),
    );
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: COUNT_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, target]);

  return isMotionReduced ? target : displayedValue;
}
