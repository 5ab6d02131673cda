import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Typography } from './Typography';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  /** A bold sentence in front of the message. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Notice({ message, title, tone = 'neutral', icon }: NoticeProps): ReactNode {
  const colors = useColors();
  const isError = tone === 'danger';
  const backgroundColor = colors[`${tone}Background`];
  // The neutral background is too close to the screen's to stand without a border.
  const borderColor = tone === 'neutral' ? colors.border : backgroundColor;
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      accessible
      role={isError ? 'alert' : 'status'}
      gap="sm"
      style={[styles.notice, { backgroundColor, borderColor }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <Typography variant="caption" color={tone} style={styles.message}>
        {title ? <Typography variant="captionStrong" color={tone}>{`${title} `}</Typography> : null}
        {message}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderWidth: 1, borderRadius: radii.button },
  message: { flex: 1, minWidth: 0 },
});
