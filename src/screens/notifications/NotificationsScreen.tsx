import { useLinkTo, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notification } from '@/api/generated';
import { useMarkRead, useNotifications, useUnreadCount } from '@/api/notifications.api';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PushPrompt } from '@/components/notifications/PushPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { groupIntoSections, SectionedList } from '@/components/ui/SectionedList';
import { showErrorToast, showToast } from '@/store/toast.store';
import { formatDayTitle } from '@/utils/dates';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const notifications = useNotifications();
  const unread = useUnreadCount();
  const { mutate: markRead } = useMarkRead();
  const newestId = notifications.data?.[0]?.id;
  const sections = useMemo(
    () => groupIntoSections(notifications.data ?? [], ({ createdAt }) => formatDayTitle(createdAt)),
    [notifications.data],
  );

  function openNotification({ id, link, readAt }: Notification): void {
    if (readAt === null) {
      markRead({ notificationId: id });
    }
    try {
      if (link) {
        linkTo(`/${link}`);
      }
    } catch {
      // The server can link to a screen that only a later version of the app has.
      showToast(t('unknownLink'), 'danger');
    }
  }

  function markAllRead(notificationId: string): void {
    markRead(
      { notificationId, includeOlder: true },
      {
        onSuccess: () => showToast(t('allRead')),
        onError: showErrorToast,
      },
    );
  }

  const markAllButton =
    newestId && unread.data?.unreadCount ? (
      <IconButton
        icon="checkmark-done"
        color="link"
        label={t('markAllRead')}
        onPress={() => markAllRead(newestId)}
      />
    ) : null;

  return (
    <ScreenFrame header={<StackHeader title={t('title')} action={markAllButton} />}>
      <SectionedList
        query={notifications}
        relatedQueries={[unread]}
        sections={sections}
        header={<PushPrompt />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('NotificationPreferences'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
