import Big from 'big.js';

import { getDecimalSeparator, getLocaleTag } from './locale';

export const USD = { code: 'USD', digits: 2 };
export const HIDDEN_AMOUNT = '••••';

const MINUS_SIGN = '−';
const ISO_CODE_LENGTH = 3;
const MIN_RATE_DIGITS = 4;

// Constructing a NumberFormat is slow on Hermes, and lists format an amount for each row.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatNumber(value: number, options: Intl.NumberFormatOptions): string {
  const key = JSON.stringify(options);
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(getLocaleTag(), options);
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

function countFractionDigits(amount: string): number {
  return amount.split('.')[1]?.length ?? 0;
}

/** Converts minor units to the decimal string that the API takes, such as 1240 to "12.40". */
export function toDecimalString(amountMinor: number, digits: number): string {
  return new Big(amountMinor).div(10 ** digits).toFixed(digits);
}

/** Formats a decimal string from the API with exactly its digits, which follow ISO 4217. */
export function formatAmount(amount: string, currency: string): string {
  const digits = countFractionDigits(amount);
  const precision = { minimumFractionDigits: digits, maximumFractionDigits: digits };
  const magnitude = Math.abs(Number(amount));
  const sign = Number(amount) < 0 ? MINUS_SIGN : '';
  // Intl throws on the four-letter codes of stablecoins.
  return currency.length === ISO_CODE_LENGTH
    ? sign + formatNumber(magnitude, { ...precision, style: 'currency', currency })
    : `${sign}${formatNumber(magnitude, precision)} ${currency}`;
}

export function formatCents(amountCents: number): string {
  return formatAmount(toDecimalString(amountCents, USD.digits), USD.code);
}

export function formatSignedCents(amountCents: number): string {
  return (amountCents > 0 ? '+' : '') + formatCents(amountCents);
}

/** Omits the cents of a whole amount: "$80", but "$80.50". */
export function formatRoundCents(amountCents: number): string {
  return amountCents % 100 === 0
    ? formatAmount(String(amountCents / 100), USD.code)
    : formatCents(amountCents);
}

/** Formats units of `currency` per US dollar, such as "$1 = €0.9200". */
export function formatRate(rate: string, currency: string): string {
  const exactRate = new Big(rate);
  const digits = Math.max(countFractionDigits(exactRate.toFixed()), MIN_RATE_DIGITS);
  return `${formatRoundCents(100)} = ${formatAmount(exactRate.toFixed(digits), currency)}`;
}

/** Formats a count such as 14.5 days in the phone's locale. */
export function formatDecimal(value: number | string): string {
  return formatNumber(Number(value), { maximumFractionDigits: 2 });
}

/** Returns a decimal string as the user would type it into an amount field. */
export function toAmountInput(amount: string): string {
  return amount.replace('.', getDecimalSeparator());
}

export function toDollarInput(amountCents: number): string {
  return toAmountInput(toDecimalString(amountCents, USD.digits));
}
