/** A "month" is the calendar date of its first day. */
import moment from 'moment';

import type { MonthlyEarnings } from '@/api/generated';
import { toCalendarDate } from '@/utils/dates';

const CHART_MONTH_COUNT = 12;

export type ChartBar = Pick<MonthlyEarnings, 'month' | 'paidCents'>;

export function addMonths(month: string, monthCount: number): string {
  return toCalendarDate(moment(month).add(monthCount, 'months'));
}

/** Returns the 12 months that contain `selectedMonth`, in pages counted from the latest earnings. */
export function buildChartBars(earnings: readonly ChartBar[], selectedMonth: string): ChartBar[] {
  const latestMonth = earnings.at(-1)?.month ?? selectedMonth;
  const laterMonthCount =
    moment.utc(latestMonth).diff(moment.utc(selectedMonth), 'months') % CHART_MONTH_COUNT;
  const firstMonth = addMonths(selectedMonth, laterMonthCount + 1 - CHART_MONTH_COUNT);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = addMonths(firstMonth, index);
    return { month, paidCents: earnings.find((entry) => entry.month === month)?.paidCents ?? 0 };
  });
}
