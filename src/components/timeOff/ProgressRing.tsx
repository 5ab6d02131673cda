import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const SIZE = 168;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  label: string;
  /** Each arc runs clockwise from the top to its `fraction`, and covers the arcs before it. */
  arcs: readonly { color: ColorName; fraction: number }[];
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
            .map(({ color, fraction }) => (
              <Circle
                key={color}
                {...CIRCLE}
                stroke={colors[color]}
                strokeLinecap="round"
                strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              />
            ))}
        </Svg>
      </View>
      {children}
    </View>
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
