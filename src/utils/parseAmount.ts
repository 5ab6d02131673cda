import { t } from 'i18next';

import type { Currency } from '@/api/generated';

import { getGroupSeparator } from './locale';
import { formatAmount, toAmountInput } from './money';

export type ParsedAmount =
  { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: string };

const MAX_AMOUNT_MINOR = 1e14;
// Groups of three digits, or the Indian grouping with groups of two before the last.
const GROUPED_INTEGER = /^(?:[1-9]\d{0,2}([., ])(?:\d{3}\1)*\d{3}|[1-9]\d?,(?:\d{2},)+\d{3})$/;
// Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar scripts.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/**
 * Parses an amount as keyboards and pastes produce it in any locale, without floating point.
 * `groupSeparator` only decides values such as "1,234", which are otherwise refused as ambiguous.
 */
export function parseAmount(
  text: string,
  { code, digits }: Pick<Currency, 'code' | 'digits'>,
  groupSeparator = getGroupSeparator(),
): ParsedAmount {
  const number = stripCurrency(normalizeCharacters(text), code);
  if (isAmbiguous(number, digits, groupSeparator)) {
    return { error: t('amount.ambiguous', { text: number }) };
  }

  const [integer, fraction] = splitNumber(number, digits);
  if (!/^\d+$/.test(integer + fraction)) {
    return {
      error: t('amount.invalid', { example: digits === 0 ? '1200' : toAmountInput('12.40') }),
    };
  }
  if (/[1-9]/.test(fraction.slice(digits))) {
    return {
      error:
        digits === 0
          ? t('amount.noDecimals', { code })
          : t('amount.tooManyDecimals', { code, digits }),
    };
  }

  const amountMinor = Number(integer + fraction.slice(0, digits).padEnd(digits, '0'));
  return amountMinor > MAX_AMOUNT_MINOR ? { error: t('amount.tooLarge') } : { amountMinor };
}

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u061C\u200B-\u200F\uFEFF]/g, '')
    .replace(/٫/g, '.')
    .replace(/[٬'’]/g, ' ')
    .replace(/./g, toAsciiDigit);
}

function toAsciiDigit(character: string): string {
  const offsets = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
  return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
}

/** Removes the code or symbol of `code`. That of another currency stays and is refused. */
function stripCurrency(text: string, code: string): string {
  const symbol = normalizeCharacters(formatAmount('0', code)).replace('0', '').trim();
  const sign = symbol.replace(/[A-Z. ]/g, '');
  let number = text.trim();
  for (const label of [code, symbol, code.slice(0, 2) + sign, sign].filter(Boolean)) {
    if (number.startsWith(label)) {
      number = number.slice(label.length).trim();
    } else if (number.endsWith(label)) {
      number = number.slice(0, -label.length).trim();
    }
  }
  return number;
}

function isAmbiguous(number: string, digits: number, groupSeparator: string | undefined): boolean {
  const separator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(number)?.[1];
  if (!separator || digits === 0) {
    return false;
  }
  return digits === 3 ? separator === ',' && groupSeparator === ',' : separator !== groupSeparator;
}

/** Returns the integer and fraction digits. Malformed grouping keeps its separators. */
function splitNumber(number: string, digits: number): [string, string] {
  const [, head = '', separator, tail = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const hasFraction =
    separator && !head.includes(separator) && !(digits < 3 && GROUPED_INTEGER.test(number));
  const integer = hasFraction ? head : number;
  return [
    GROUPED_INTEGER.test(integer) ? integer.replace(/\D/g, '') : integer,
    hasFraction ? tail : '',
  ];
}
