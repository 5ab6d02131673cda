import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { Row } from './Stack';
import { Typography } from './Typography';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactNode {
  return (
    <Row
      accessible
      aria-label={`${label}: ${value}`}
      role="group"
      wrap
      gap="none"
      style={styles.row}
    >
      <Typography color="textSecondary">{label}</Typography>
      <Typography
        selectable
        variant="bodyStrong"
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, padding: spacing.lg },
  value: { flexGrow: 1, maxWidth: '100%' },
});
