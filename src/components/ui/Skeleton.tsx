import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Row, Stack } from './Stack';
import { RowGroup } from './Surface';

const PULSE_MS = 700;

/** Pulses the SkeletonBlocks inside it. Reanimated skips the animation under reduced motion. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <Stack>{children}</Stack>
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = 'card',
}: SkeletonBlockProps): ReactNode {
  const backgroundColor = useColors().progressTrack;
  return <View style={{ width, height, borderRadius: radii[radius], backgroundColor }} />;
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={{ height: sizes.row, paddingHorizontal: spacing.lg }}>
          <SkeletonBlock width={sizes.iconCircle} height={sizes.iconCircle} radius="pill" />
          <Stack fill gap="sm">
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '50%'} height={12} />
            <SkeletonBlock width="35%" height={10} />
          </Stack>
          <SkeletonBlock width={60} height={12} />
        </Row>
      ))}
    </RowGroup>
  );
}
