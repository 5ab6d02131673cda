import {
  formatDayTitle,
  formatLongDate,
  formatRelativeDay,
  toCalendarDate,
  toLocalDate,
} from './dates';

afterEach(() => jest.useRealTimers());

it('formats a calendar date as that same day', () => {
  expect(formatLongDate('2027-01-01')).toBe('January 1, 2027');
});

it('keeps a calendar date through the Date that a picker takes', () => {
  expect(toCalendarDate(toLocalDate('2027-03-28'))).toBe('2027-03-28');
});

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-05', 'Jan 5'],
  ['2026-12-31', 'Dec 31, 2026'],
])('describes %s relative to today', (date, expected) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) });

  expect(formatRelativeDay(date)).toBe(expected);
});

it('changes a cached day title at midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23) });
  const timestamp = new Date().toISOString();
  formatDayTitle(timestamp);

  jest.setSystemTime(new Date(2027, 0, 9));

  expect(formatDayTitle(timestamp)).toBe('Yesterday');
});
