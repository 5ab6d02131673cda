import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/api/generated';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatTime } from '@/utils/dates';

import { CATEGORY_ICONS } from './categoryIcons';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { category, title, body } = notification;
  const isUnread = notification.readAt === null;
  const time = formatTime(notification.createdAt);
  return (
    <Touchable
      aria-label={t(isUnread ? 'unreadRow' : 'row', { title, body, time })}
      onPress={onPress}
    >
      <Row align="flex-start" style={styles.row}>
        <View>
          <IconCircle
            name={CATEGORY_ICONS[category]}
            tone={category === 'security' ? 'warning' : undefined}
          />
          {isUnread && <View style={styles.unreadDot} />}
        </View>
        <Stack fill gap="none">
          <Row align="baseline" justify="space-between" gap="sm">
            <Typography variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Typography>
            <Typography variant="label" color="textSecondary" style={styles.time}>
              {time}
            </Typography>
          </Row>
          <Typography variant="caption" color="textSecondary">
            {body}
          </Typography>
        </Stack>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  time: { flexShrink: 0 },
  unreadDot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.progressFill,
  },
}));
