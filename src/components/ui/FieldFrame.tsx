import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Stack } from './Stack';
import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Marks a value that the user should review. */
  isHighlighted?: boolean;
}

interface FieldFrameProps extends Omit<FieldProps, 'label'> {
  isFocused?: boolean;
  children: ReactNode;
}

/** The border of a field, with its error or hint below. */
export function FieldFrame({
  error,
  hint,
  isHighlighted,
  isFocused,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const message = error || hint;
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      <View
        style={[
          styles.frame,
          isHighlighted && styles.highlighted,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      {message ? (
        <Typography
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          style={styles.message}
        >
          {message}
        </Typography>
      ) : null}
    </Stack>
  );
}

// The padding gives way to the wider border, so that the content does not move.
const EMPHASIS = { padding: 0, borderWidth: 2 };

const useStyles = createThemedStyles((colors) => ({
  frame: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  highlighted: { ...EMPHASIS, borderColor: colors.highlight },
  focused: { ...EMPHASIS, borderColor: colors.progressFill },
  invalid: { ...EMPHASIS, borderColor: colors.danger },
  message: { paddingHorizontal: spacing.xs },
}));
