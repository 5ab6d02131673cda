import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/api/session.api';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Avatar } from '@/components/ui/Avatar';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { splitWords } from '@/utils/text';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const fullName = useSession().data?.user.fullName ?? '';
  const greeting = (
    <Row fill>
      <Touchable
        aria-label={t('home.openSettings')}
        onPress={() => navigation.navigate('Settings')}
      >
        <Avatar name={fullName} />
      </Touchable>
      <Stack fill gap="none">
        <Typography variant="caption" color="textSecondary" numberOfLines={1}>
          {t(`home.greeting.${getDayPeriod(new Date().getHours())}`)}
        </Typography>
        <Typography variant="name" numberOfLines={1}>
          {splitWords(fullName)[0]}
        </Typography>
      </Stack>
    </Row>
  );
  return <TabHeader title={greeting} action={<NotificationBell />} />;
}
