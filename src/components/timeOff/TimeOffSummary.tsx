import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOff, TimeOffStatus } from '@/api/generated';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { RowGroup } from '@/components/ui/Surface';
import { Timeline, type TimelineEntry } from '@/components/ui/Timeline';
import { Typography } from '@/components/ui/Typography';
import { formatDateParts, formatDateTime } from '@/utils/dates';

import { formatDays, LEAVE_ICONS, STATUS_TONES } from './timeOffAppearance';

const DATE_FORMAT = { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' } as const;

const OUTCOME_STATES: Record<TimeOffStatus, TimelineEntry['state']> = {
  pending: 'current',
  approved: 'done',
  rejected: 'failed',
  cancelled: 'failed',
};

export function TimeOffSummary({ timeOff }: { timeOff: TimeOff }): ReactNode {
  const { t } = useTranslation('timeOff');
  const { leaveType, status, note, reviewerNote, reviewedAt } = timeOff;
  const outcome = status === 'cancelled' && reviewedAt ? 'revoked' : status;

  return (
    <>
      <Stack gap="xs" align="center">
        <IconCircle name={LEAVE_ICONS[leaveType]} tone={STATUS_TONES[status]} size={56} />
        <Typography variant="amountLarge">{formatDays(timeOff.days)}</Typography>
        <Typography variant="name">{t(`detail.types.${leaveType}`)}</Typography>
        <StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Stack>
      {reviewerNote ? (
        <Notice
          tone={status === 'approved' ? 'neutral' : 'warning'}
          icon="chatbubble-outline"
          title={t('detail.reviewerNote')}
          message={reviewerNote}
        />
      ) : null}
      <Timeline
        entries={[
          {
            title: t('detail.sent', { employer: timeOff.employerName }),
            caption: formatDateTime(timeOff.submittedAt),
            state: 'done',
          },
          {
            title: t(`detail.outcomes.${outcome}`),
            caption: reviewedAt ? formatDateTime(reviewedAt) : undefined,
            state: OUTCOME_STATES[status],
          },
        ]}
      />
      <RowGroup>
        <DetailRow label={t('firstDay')} value={formatDateParts(timeOff.startDate, DATE_FORMAT)} />
        <DetailRow label={t('lastDay')} value={formatDateParts(timeOff.endDate, DATE_FORMAT)} />
        {note ? <DetailRow label={t('detail.note')} value={note} /> : null}
      </RowGroup>
    </>
  );
}
