import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Stack, type StackProps } from './Stack';

/** A flat, bordered card with padding. */
export function Surface({ style, ...stackProps }: StackProps): ReactNode {
  const styles = useStyles();
  return <Stack {...stackProps} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows, such as ListRow or DetailRow, with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function RowDivider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
