import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import { Surface } from '@/components/ui/Surface';
import { Timeline } from '@/components/ui/Timeline';
import { Typography } from '@/components/ui/Typography';
import { formatDateTime, formatLongDate } from '@/utils/dates';

export function DeletionProgress({ dueAt }: { dueAt: string }): ReactNode {
  const { t } = useTranslation('privacy');
  return (
    <>
      <Surface gap="sm" align="flex-start">
        <StatusChip tone="warning" label={t('progress.status')} />
        <Typography role="heading" variant="heading">
          {t('progress.title', { date: formatLongDate(dueAt) })}
        </Typography>
        <Typography color="textSecondary">{t('progress.message')}</Typography>
      </Surface>
      <Timeline
        entries={[
          { state: 'done', title: t('progress.requested') },
          { state: 'upcoming', title: t('progress.processing'), caption: formatDateTime(dueAt) },
          { state: 'upcoming', title: t('progress.done'), caption: t('progress.doneCaption') },
        ]}
      />
    </>
  );
}
