import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { spacing, TRANSITION_MS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatDateParts, formatMonth } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import type { ChartBar } from './earningsMonths';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 104;

interface EarningsChartProps {
  bars: readonly ChartBar[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export function EarningsChart({ bars, selectedMonth, onSelect }: EarningsChartProps): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const maxCents = Math.max(1, ...bars.map(({ paidCents }) => paidCents));
  return (
    <Row gap="none" align="stretch">
      {bars.map(({ month, paidCents }) => {
        const isSelected = month === selectedMonth;
        return (
          <Touchable
            key={month}
            aria-label={t('earnings.paidInMonth', {
              month: formatMonth(month),
              amount: formatCents(paidCents),
            })}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <Bar fraction={paidCents / maxCents} isSelected={isSelected} />
            <Typography
              variant={isSelected ? 'chip' : 'label'}
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {formatDateParts(month, { month: 'narrow' })}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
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
  // Twelve columns cannot each be 44 points wide. The month switcher has the full-size targets.
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs },
  bar: { width: '68%', borderRadius: spacing.xs, backgroundColor: colors.progressFill },
  unselected: { opacity: 0.28 },
}));
