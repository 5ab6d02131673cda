import { t } from 'i18next';
import moment from 'moment';

import type { TimeOff, TimeOffLeaveType, TimeOffStatus } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import { formatDateParts, formatShortDate } from '@/utils/dates';
import { formatDecimal } from '@/utils/money';

export const LEAVE_ICONS: Record<TimeOffLeaveType, IconName> = {
  annual: 'sunny-outline',
  sick: 'medkit-outline',
  unpaid: 'hourglass-outline',
  other: 'calendar-outline',
};

export const STATUS_TONES: Record<TimeOffStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function formatDays(count: number): string {
  return t('timeOff:days', { count, formattedCount: formatDecimal(count) });
}

export function formatDateRange({
  startDate,
  endDate,
}: Pick<TimeOff, 'startDate' | 'endDate'>): string {
  if (startDate === endDate) {
    return formatShortDate(startDate);
  }
  const year = moment(startDate).isSame(endDate, 'year') ? undefined : 'numeric';
  const start = formatDateParts(startDate, { day: 'numeric', month: 'short', year });
  return `${start} – ${formatShortDate(endDate)}`;
}
