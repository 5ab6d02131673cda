import type { ReactNode } from 'react';

import { spacing } from '@/theme/metrics';

import { Button } from './Button';
import { Headline } from './Headline';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Stack } from './Stack';
import { Surface } from './Surface';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Surface gap="sm">
      <Stack gap="sm" align="center" style={{ padding: spacing.sm }}>
        <IconCircle name={icon} size={56} />
        <Headline variant="heading" title={title} message={message} />
      </Stack>
      {action && <Button {...action} />}
    </Surface>
  );
}
