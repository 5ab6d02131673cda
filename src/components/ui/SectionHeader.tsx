import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { LinkButton } from './LinkButton';
import { Row } from './Stack';
import { Typography } from './Typography';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the gap of the parent, since the row is taller than its text.
  header: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
});
