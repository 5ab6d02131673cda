import { getPresetPeriod } from './statementPeriods';

it.each([
  ['thisMonth', '2027-03-01', '2027-03-30'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['lastThreeMonths', '2026-12-01', '2027-02-28'],
  ['thisYear', '2027-01-01', '2027-03-30'],
  ['lastYear', '2026-01-01', '2026-12-31'],
] as const)('spans %s from %s to %s on 2027-03-30', (name, startDate, endDate) => {
  expect(getPresetPeriod(name, '2027-03-30')).toEqual({ startDate, endDate });
});
