import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Typography } from './Typography';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

/** The header of a stack screen. `leading` is "close" for a form and "none" for a result. */
export function StackHeader({
  title,
  action,
  leading = 'back',
}: HeaderProps & { leading?: 'back' | 'close' | 'none' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.stackHeader}>
      <Stack style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(leading)}
            onPress={navigation.goBack}
          />
        )}
      </Stack>
      <Typography
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Typography>
      <Stack style={styles.side}>{action}</Stack>
    </Row>
  );
}

/** The header of a tab. Home passes its own content in place of a title. */
export function TabHeader({ title, action }: { title: ReactNode; action?: ReactNode }): ReactNode {
  return (
    <Row justify="space-between" style={styles.tabHeader}>
      {typeof title === 'string' ? (
        <Typography role="heading" variant="title">
          {title}
        </Typography>
      ) : (
        title
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: 56, paddingHorizontal: spacing.sm },
  tabHeader: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
