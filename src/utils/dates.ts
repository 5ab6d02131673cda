/** A "date" is a calendar date (YYYY-MM-DD) or an ISO timestamp, shown in the phone's locale. */
import { t } from 'i18next';
import moment from 'moment';

import { getLocaleTag } from './locale';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

// Constructing a DateTimeFormat is slow on Hermes, and lists format a date for each row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

const dayTitles = new Map<string, string>();

export function formatDateParts(date: string, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const dateFormat =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(getLocaleTag(), { ...options, timeZone: 'UTC' });
  dateFormats.set(key, dateFormat);
  // A cached format would keep a previous time zone, so the local time is passed to it as UTC.
  return dateFormat.format(moment(date).utc(true).toDate());
}

/** Returns local noon of a calendar date, which exists on every day in every time zone. */
export function toLocalDate(calendarDate: string): Date {
  return moment(calendarDate, CALENDAR_DATE_FORMAT).hour(12).toDate();
}

export function toCalendarDate(date: moment.MomentInput): string {
  return moment(date).format(CALENDAR_DATE_FORMAT);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** "7 January 2027" */
export function formatLongDate(date: string): string {
  return formatDateParts(date, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** "7 Jan", with the year unless it is the current one. */
export function formatShortDate(date: string): string {
  const year = moment().isSame(date, 'year') ? undefined : 'numeric';
  return formatDateParts(date, { day: 'numeric', month: 'short', year });
}

/** "Monday, 11 January" */
export function formatWeekdayDate(date: string): string {
  return formatDateParts(date, { weekday: 'long', day: 'numeric', month: 'long' });
}

/** "January 2027" */
export function formatMonth(date: string): string {
  return formatDateParts(date, { month: 'long', year: 'numeric' });
}

/** "Today", "Yesterday" or the short date. */
export function formatRelativeDay(date: string): string {
  if (moment().isSame(date, 'day')) {
    return t('dates.today');
  }
  const isYesterday = moment().subtract(1, 'day').isSame(date, 'day');
  return isYesterday ? t('dates.yesterday') : formatShortDate(date);
}

/** `formatRelativeDay` with a cache, because a list regroups all its rows for each new page. */
export function formatDayTitle(timestamp: string): string {
  const key = `${new Date().toDateString()} ${new Date(timestamp).toDateString()}`;
  const title = dayTitles.get(key) ?? formatRelativeDay(timestamp);
  dayTitles.set(key, title);
  return title;
}

/** "09:12" */
export function formatTime(timestamp: string): string {
  return formatDateParts(timestamp, { hour: 'numeric', minute: '2-digit' });
}

/** "Today, 09:12" */
export function formatDateTime(timestamp: string): string {
  return `${formatRelativeDay(timestamp)}, ${formatTime(timestamp)}`;
}
