import { formatAmount, formatRate, formatSignedCents, toDecimalString } from './money';

it.each([
  ['457.70', 'EUR', '€457.70'],
  ['15048', 'JPY', '¥15,048'],
  ['1500.50', 'HUF', 'HUF\u00a01,500.50'],
  ['98.00', 'USDT', '98.00 USDT'],
])('formats %s %s with the digits that the server sent', (amount, currency, expected) => {
  expect(formatAmount(amount, currency)).toBe(expected);
});

it.each([
  [445_000, '+$4,450.00'],
  [-1570, '−$15.70'],
  [0, '$0.00'],
])('formats %i cents with a sign', (amountCents, expected) => {
  expect(formatSignedCents(amountCents)).toBe(expected);
});

it.each([
  ['0.92', '$1 = €0.9200'],
  ['0.9212345', '$1 = €0.9212345'],
])('formats the rate %s without rounding', (rate, expected) => {
  expect(formatRate(rate, 'EUR')).toBe(expected);
});

it('converts minor units to an exact decimal string', () => {
  expect(toDecimalString(99_999_999_999_999, 3)).toBe('99999999999.999');
});
