import { t } from 'i18next';

import type { Contract } from '@/api/generated';
import { formatDateParts, formatShortDate, getToday } from '@/utils/dates';

function formatShortMonth(date: string): string {
  return formatDateParts(date, { month: 'short', year: 'numeric' });
}

function describeDates({ startDate, endDate, signedAt }: Contract): string {
  if (endDate && endDate >= startDate) {
    return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
  }
  return signedAt && startDate <= getToday()
    ? t('work:contracts.since', { month: formatShortMonth(startDate) })
    : t('work:contracts.from', { date: formatShortDate(startDate) });
}

/** "Northwind Labs · since Mar 2025" */
export function describeContract(contract: Contract): string {
  return `${contract.employerName} · ${describeDates(contract)}`;
}

/** "1 active, 1 to sign" */
export function summarizeContracts(contracts: readonly Contract[]): string {
  const parts = (['active', 'pending_signature'] as const).flatMap((status) => {
    const count = contracts.filter((contract) => contract.status === status).length;
    return count > 0 ? [t(`work:contracts.counts.${status}`, { count })] : [];
  });
  return parts.join(', ') || t('work:contracts.counts.none');
}
