import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { spacing, TRANSITION_MS } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const SIZE = 168;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Arc {
  color: ColorName;
  fraction: number;
}

interface ProgressRingProps {
  label: string;
  /** Each arc runs clockwise from the top to its `fraction`, and covers the arcs before it. */
  arcs: readonly Arc[];
  children: ReactNode;
}

export function ProgressRing({ label, arcs, children }: ProgressRingProps): ReactNode {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.progressTrack} />
          {arcs
            .filter(({ fraction }) => fraction > 0)
            .map((arc) => (
              <RingArc key={arc.color} {...arc} />
            ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function RingArc({ color, fraction }: Arc): ReactNode {
  const colors = useColors();
  const drawnFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - drawnFraction.get()) * CIRCUMFERENCE,
  }));
  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: TRANSITION_MS }));
  }, [drawnFraction, fraction]);
  return (
    <AnimatedCircle
      {...CIRCLE}
      stroke={colors[color]}
      strokeLinecap="round"
      strokeDasharray={CIRCUMFERENCE}
      animatedProps={animatedProps}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: STROKE_WIDTH + spacing.sm,
  },
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
