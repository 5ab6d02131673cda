import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

const LEAF_PATH = 'M0 0C2-16 16-24 38-23C35-8 22 1 0 0Z';
const TIP_PATH = 'M50 25C43 18 45 10 50 4C55 10 57 18 50 25Z';
const LEAF_PAIRS = [
  { y: 88, scale: 1 },
  { y: 71, scale: 0.83 },
  { y: 54, scale: 0.66 },
  { y: 37, scale: 0.49 },
];

interface FernMarkProps {
  size: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Fernpay's logo. */
export function FernMark({ size, color = 'brandAccent', style }: FernMarkProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill={colors[color]}>
        {LEAF_PAIRS.map(({ y, scale }) => (
          <G key={y}>
            <Path d={LEAF_PATH} transform={`translate(52 ${y}) scale(${scale})`} />
            <Path d={LEAF_PATH} transform={`translate(48 ${y}) scale(${-scale} ${scale})`} />
          </G>
        ))}
        <Path d={TIP_PATH} />
      </Svg>
    </View>
  );
}

/** The faint, tilted logo behind a green surface that clips its overflow. */
export function FernWatermark({
  size,
  right,
  top,
}: Record<'size' | 'right' | 'top', number>): ReactNode {
  return (
    <FernMark
      size={size}
      style={{
        position: 'absolute',
        right,
        top,
        opacity: 0.13,
        pointerEvents: 'none',
        transform: [{ rotate: '24deg' }],
      }}
    />
  );
}
