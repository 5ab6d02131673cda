import { parseAmount } from './parseAmount';

const USD = { code: 'USD', digits: 2 };
const EUR = { code: 'EUR', digits: 2 };
const JPY = { code: 'JPY', digits: 0 };
const KWD = { code: 'KWD', digits: 3 };

it.each([
  ['12,40', USD, 1240],
  ['12.40', USD, 1240],
  ['1.234,56', USD, 123_456],
  ['$1,234.56', USD, 123_456],
  ['80.60', USD, 8060],
  ['12.345', KWD, 12_345],
  [' 1\u202f234,5 € ', EUR, 123_450],
  ["1'234.50 usd", USD, 123_450],
  ['US$ 5', USD, 500],
  ['1,23,456.78', USD, 12_345_678],
  ['1.234.567', USD, 123_456_700],
  ['¥32,640', JPY, 32_640],
  ['１２．４０', USD, 1240],
  ['١٢٫٤٠', USD, 1240],
  ['.5', USD, 50],
  ['12.', USD, 1200],
])('parses %j', (text, currency, expectedMinor) => {
  expect(parseAmount(text, currency)).toEqual({ amountMinor: expectedMinor });
});

it.each(['', '.', '-5', '1e5', '12k', '€50', '1,2,3', '12 40'])('rejects %j', (text) => {
  expect(parseAmount(text, USD)).toEqual({ error: 'Enter an amount, such as 12.40.' });
});

it('rejects decimals in a currency that has none', () => {
  expect(parseAmount('60.25', JPY)).toEqual({ error: 'JPY amounts have no decimal places.' });
});

it.each([
  ['5,000', ','],
  ['5.000', '.'],
])('reads %j as thousands where %j groups digits', (text, groupSeparator) => {
  expect(parseAmount(text, USD, groupSeparator)).toEqual({ amountMinor: 500_000 });
});

it.each([
  ['5.000', USD],
  ['5,000', KWD],
])('reports %j as ambiguous where a comma groups digits', (text, currency) => {
  expect(parseAmount(text, currency, ',').error).toContain('can be read in two ways');
});
