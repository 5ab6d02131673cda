import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/api/session.api';
import { Avatar } from '@/components/ui/Avatar';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { Row, Stack } from '@/components/ui/Stack';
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
  const fullName = useSession().data?.user.fullName ?? '';
  const greeting = (
    <Row fill>
      <Avatar name={fullName} />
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
  return <TabHeader title={greeting} />;
}
