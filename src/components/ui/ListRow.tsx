import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Tone } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown in place of an icon, such as an Avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  hasChevron,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const decoration = icon ? <IconCircle name={icon} tone={iconTone} /> : leading;
  const content = (
    <Row style={styles.row}>
      {!isLargeText && decoration}
      <Row fill wrap style={styles.columns}>
        <Stack fill gap="none" style={isLargeText ? styles.largeText : styles.text}>
          <Typography variant="bodyStrong" numberOfLines={getMaxLineCount(title)}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={getMaxLineCount(subtitle)}
            >
              {subtitle}
            </Typography>
          ) : null}
          {children}
        </Stack>
        {trailing ? (
          <View style={isLargeText ? styles.largeTrailing : styles.trailing}>{trailing}</View>
        ) : null}
      </Row>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

/** A single word, such as an email address, is truncated, since it would wrap in the middle. */
function getMaxLineCount(text: string): number {
  return text.includes(' ') ? 4 : 1;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  columns: { rowGap: spacing.xs },
  // A trailing element that would leave the text less than this width moves below it.
  text: { minWidth: '45%' },
  largeText: { minWidth: '70%' },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', marginLeft: 'auto' },
  largeTrailing: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
