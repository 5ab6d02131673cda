import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { User } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { sizes } from '@/theme/metrics';

export function ProfileSummary({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('PersonalDetails')}>
      <Surface>
        <Row>
          <Avatar name={user.fullName} size={sizes.button} />
          <Stack fill gap="none">
            <Typography variant="name" numberOfLines={2}>
              {user.fullName}
            </Typography>
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {user.email}
            </Typography>
          </Stack>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
      </Surface>
    </Touchable>
  );
}
