import { buildContract } from '@/testing/fixtures/contracts';
import { referenceDefaults } from '@/testing/fixtures/reference';

import { estimateUsdCents, getDateError, toDecimalAmount } from './expenseFormValues';

jest.useFakeTimers({ now: new Date(2027, 2, 1, 12) });

it.each([
  ['1.234,56', 'EUR', '1234.56'],
  ['12.345', 'KWD', '12.345'],
  ['60.25', 'JPY', ''],
  ['0', 'USD', ''],
])('converts %s %s to "%s"', (amount, currency, expectedAmount) => {
  expect(toDecimalAmount({ amount, currency }, referenceDefaults['/currencies'])).toBe(
    expectedAmount,
  );
});

it.each([
  ['GBP', 1570],
  ['CHF', null],
])('estimates 12.40 %s as %p cents', (currency, expectedCents) => {
  expect(estimateUsdCents('12.40', currency, referenceDefaults['/fx'])).toBe(expectedCents);
});

it.each(['2027-03-01', '2026-03-01'])('accepts the date %s', (date) => {
  expect(getDateError(date, buildContract())).toBeUndefined();
});

it.each([
  ['2027-03-02', /future/],
  ['2026-02-28', /older than 365 days/],
  ['2027-02-01', /This contract ran from/],
])('refuses the date %s for a contract that ended in January', (date, expectedMessage) => {
  const contract = buildContract({ status: 'ended', endDate: '2027-01-31' });

  expect(getDateError(date, contract)).toMatch(expectedMessage);
});
