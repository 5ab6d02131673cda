import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Row, Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { spacing, TRANSITION_MS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatDateParts, formatMonth } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import type { ChartBar } from './earningsMonths';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 104;
const DRAG_THRESHOLD = 8;

interface EarningsChartProps {
  bars: readonly ChartBar[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

/** One slider that is tapped or dragged, since twelve bars cannot each be 44 points wide. */
export function EarningsChart({ bars, selectedMonth, onSelect }: EarningsChartProps): ReactNode {
  const { t } = useTranslation('documents');
  const [width, setWidth] = useState(1);
  const maxCents = Math.max(1, ...bars.map(({ paidCents }) => paidCents));
  const selectedIndex = bars.findIndex(({ month }) => month === selectedMonth);

  function selectBar(index: number): void {
    const bar = bars[index];
    if (bar) {
      onSelect(bar.month);
    }
  }

  function selectTouchedBar({ x }: { x: number }): void {
    selectBar(Math.floor((x / width) * bars.length));
  }

  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectTouchedBar),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectTouchedBar),
  );

  return (
    <GestureDetector gesture={gesture}>
      <Row
        accessible
        role="slider"
        aria-label={t('earnings.chart')}
        aria-valuetext={t('earnings.paidInMonth', {
          month: formatMonth(selectedMonth),
          amount: formatCents(bars[selectedIndex]?.paidCents ?? 0),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        gap="none"
        align="stretch"
      >
        {bars.map(({ month, paidCents }) => {
          const isSelected = month === selectedMonth;
          return (
            <Stack key={month} fill gap="xs" align="center">
              <Bar fraction={paidCents / maxCents} isSelected={isSelected} />
              <Typography
                variant={isSelected ? 'chip' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {formatDateParts(month, { month: 'narrow' })}
              </Typography>
            </Stack>
          );
        })}
      </Row>
    </GestureDetector>
  );
}

function Bar({ fraction, isSelected }: { fraction: number; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const height = useSharedValue(MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({
    height: height.get(),
    marginTop: MAX_BAR_HEIGHT - height.get(),
  }));
  useEffect(() => {
    const targetHeight = Math.max(fraction * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    height.set(withTiming(targetHeight, { duration: TRANSITION_MS }));
  }, [fraction, height]);
  return <Animated.View style={[styles.bar, !isSelected && styles.unselected, heightStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: { width: '68%', borderRadius: spacing.xs, backgroundColor: colors.progressFill },
  unselected: { opacity: 0.28 },
}));
