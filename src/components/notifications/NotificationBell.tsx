import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '@/api/notifications.api';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const MAX_BADGE_COUNT = 99;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount().data?.unreadCount ?? 0;
  const badgeText = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : `${unreadCount}`;
  return (
    <View>
      <IconButton
        variant="outlined"
        icon="notifications-outline"
        label={unreadCount > 0 ? t('bellWithUnread', { badgeText }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Typography variant="chip" color="onPrimary" align="center" allowFontScaling={false}>
            {badgeText}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
