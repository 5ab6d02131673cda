import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/IconCircle';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';

const SCOPES = [
  { name: 'erased', icon: 'trash-outline', tone: 'danger' },
  { name: 'kept', icon: 'archive-outline', tone: 'neutral' },
] as const;

/** What is erased and what is kept. ListRow is not used, because it would truncate the text. */
export function DeletionScope(): ReactNode {
  const { t } = useTranslation('privacy');
  return (
    <Surface gap="lg">
      {SCOPES.map(({ name, icon, tone }) => (
        <Row key={name} align="flex-start">
          <IconCircle name={icon} tone={tone} />
          <Stack fill gap="none">
            <Typography variant="bodyStrong">{t(`scope.${name}.title`)}</Typography>
            <Typography variant="caption" color="textSecondary">
              {t(`scope.${name}.message`)}
            </Typography>
          </Stack>
        </Row>
      ))}
    </Surface>
  );
}
