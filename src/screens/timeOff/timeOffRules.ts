/** What the form checks while it is filled in, also offline. The server checks it all again. */
import { t } from 'i18next';

import type { Contract, LeaveBalance, NewTimeOffRequest, TimeOff } from '@/api/generated';
import { formatDateRange, formatDays } from '@/components/timeOff/timeOffAppearance';
import { formatLongDate, getToday } from '@/utils/dates';

import { countCalendarDays, countLeaveDays, countLeaveDaysInYear, getYear } from './workingDays';

const MAX_CALENDAR_DAYS = 366;

export type TimeOffFormValues = Required<NewTimeOffRequest>;

export interface LeaveContext {
  contract: Pick<Contract, 'startDate' | 'endDate'>;
  balances: readonly LeaveBalance[];
  requests: readonly TimeOff[];
  /** The other requests in the outbox, which `balances` and `requests` do not include. */
  queuedRequests: readonly TimeOffFormValues[];
}

interface BalanceChange {
  year: number;
  availableDays: number;
  requestedDays: number;
}

export function getRemainingDays({ entitledDays, usedDays }: LeaveBalance): number {
  return Math.max((entitledDays ?? 0) - usedDays, 0);
}

export function findCurrentBalance(
  balances: readonly LeaveBalance[] | undefined,
  { contractId, leaveType }: Pick<LeaveBalance, 'contractId' | 'leaveType'>,
): LeaveBalance | undefined {
  const year = getYear(getToday());
  return balances?.find(
    (balance) =>
      balance.contractId === contractId && balance.leaveType === leaveType && balance.year === year,
  );
}

export function getLastBookableDate({ endDate }: LeaveContext['contract']): string {
  const endOfNextYear = `${getYear(getToday()) + 1}-12-31`;
  return endDate && endDate < endOfNextYear ? endDate : endOfNextYear;
}

/** Returns what `values` would charge to each year that has a known, capped balance. */
export function listBalanceChanges(
  values: TimeOffFormValues,
  { balances, queuedRequests }: LeaveContext,
): BalanceChange[] {
  function hasSameBalance(other: Pick<LeaveBalance, 'contractId' | 'leaveType'>): boolean {
    return other.contractId === values.contractId && other.leaveType === values.leaveType;
  }

  return balances
    .filter((balance) => hasSameBalance(balance) && balance.entitledDays !== null)
    .map((balance) => {
      const queuedDays = queuedRequests
        .filter(hasSameBalance)
        .reduce((total, request) => total + countLeaveDaysInYear(request, balance.year), 0);
      return {
        year: balance.year,
        availableDays: Math.max(getRemainingDays(balance) - queuedDays, 0),
        requestedDays: countLeaveDaysInYear(values, balance.year),
      };
    })
    .filter((change) => change.requestedDays > 0)
    .sort((left, right) => left.year - right.year);
}

/** Returns why a request with both dates set cannot be submitted. */
export function getBlockingReason(
  values: TimeOffFormValues,
  context: LeaveContext,
): string | undefined {
  return (
    getRangeReason(values, context) ??
    getOverlapReason(values, context) ??
    getBalanceReason(values, context)
  );
}

function getRangeReason(values: TimeOffFormValues, { contract }: LeaveContext): string | undefined {
  const { startDate, endDate } = values;
  if (endDate < startDate) {
    return t('timeOff:blocked.endBeforeStart');
  }
  if (startDate < contract.startDate || endDate > getLastBookableDate(contract)) {
    return t('timeOff:blocked.outsideContract', {
      startDate: formatLongDate(contract.startDate),
      endDate: formatLongDate(getLastBookableDate(contract)),
    });
  }
  if (countCalendarDays(startDate, endDate) > MAX_CALENDAR_DAYS) {
    return t('timeOff:blocked.tooLong');
  }
  return countLeaveDays(values) === 0 ? t('timeOff:blocked.noWorkingDays') : undefined;
}

function getOverlapReason(
  { contractId, startDate, endDate }: TimeOffFormValues,
  { requests, queuedRequests }: LeaveContext,
): string | undefined {
  const activeRequests = requests.filter(
    ({ status }) => status === 'pending' || status === 'approved',
  );
  const overlap = [...activeRequests, ...queuedRequests].find(
    (other) =>
      other.contractId === contractId && other.startDate <= endDate && other.endDate >= startDate,
  );
  return overlap && t('timeOff:blocked.overlap', { dates: formatDateRange(overlap) });
}

function getBalanceReason(values: TimeOffFormValues, context: LeaveContext): string | undefined {
  const shortage = listBalanceChanges(values, context).find(
    (change) => change.requestedDays > change.availableDays,
  );
  return (
    shortage &&
    t('timeOff:blocked.insufficientLeave', {
      requested: formatDays(shortage.requestedDays),
      available: formatDays(shortage.availableDays),
      year: shortage.year,
    })
  );
}
