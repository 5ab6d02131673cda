/** Calendar dates are read as UTC, which has no daylight saving changes. */
import moment from 'moment';

const LAST_WORKING_ISO_WEEKDAY = 5;
const HALF_DAY = 0.5;

interface LeaveDates {
  startDate: string;
  endDate: string;
  halfDay: boolean;
}

export function countCalendarDays(startDate: string, endDate: string): number {
  return Math.max(moment.utc(endDate).diff(moment.utc(startDate), 'days') + 1, 0);
}

/** Counts Monday to Friday from `startDate` to `endDate` inclusive. */
function countWorkingDays(startDate: string, endDate: string): number {
  const dayCount = countCalendarDays(startDate, endDate);
  const remainingWeekdays = Array.from({ length: dayCount % 7 }, (_, offset) =>
    moment.utc(startDate).add(offset, 'days').isoWeekday(),
  );
  return (
    Math.floor(dayCount / 7) * 5 +
    remainingWeekdays.filter((weekday) => weekday <= LAST_WORKING_ISO_WEEKDAY).length
  );
}

export function countLeaveDays({ startDate, endDate, halfDay }: LeaveDates): number {
  return countWorkingDays(startDate, endDate) * (halfDay ? HALF_DAY : 1);
}

export function countLeaveDaysInYear(
  { startDate, endDate, halfDay }: LeaveDates,
  year: number,
): number {
  return countLeaveDays({
    startDate: getYear(startDate) < year ? `${year}-01-01` : startDate,
    endDate: getYear(endDate) > year ? `${year}-12-31` : endDate,
    halfDay,
  });
}

export function getYear(date: string): number {
  return moment.utc(date).year();
}
