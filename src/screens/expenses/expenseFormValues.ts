import Big from 'big.js';
import { t } from 'i18next';
import moment from 'moment';
import { object, type Schema, string } from 'yup';

import type { Contract, Currency, Expense, ExpenseCategory, FxRates } from '@/api/generated';
import { formatLongDate, getToday, toCalendarDate } from '@/utils/dates';
import { toAmountInput, toDecimalString, USD } from '@/utils/money';
import { parseAmount, type ParsedAmount } from '@/utils/parseAmount';

export const MAX_MERCHANT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
const MAX_AGE_DAYS = 365;

export const RECEIPT_FIELDS = ['merchant', 'amount', 'currency', 'date', 'category'] as const;
export type ReceiptField = (typeof RECEIPT_FIELDS)[number];

/** `path` is a path of the files service on the phone, and a URL path on the server. */
export interface Receipt {
  location: 'phone' | 'server';
  path: string;
}

export interface ExpenseFormValues {
  contractId: string;
  merchant: string;
  /** As typed. */
  amount: string;
  currency: string;
  date: string;
  category: ExpenseCategory;
  note: string;
  receipt: Receipt | null;
  ocrConfidence: number | null;
  /** The fields that the worker has set. OCR does not overwrite them. */
  enteredFields: ReceiptField[];
  /** The fields that OCR was unsure of and the worker has not changed since. */
  highlightedFields: ReceiptField[];
}

type AmountValues = Pick<ExpenseFormValues, 'amount' | 'currency'>;

export function createEmptyValues(contractId: string, currency: string): ExpenseFormValues {
  return {
    contractId,
    merchant: '',
    amount: '',
    currency,
    date: getToday(),
    category: 'other',
    note: '',
    receipt: null,
    ocrConfidence: null,
    enteredFields: [],
    highlightedFields: [],
  };
}

export function toFormValues(expense: Expense): ExpenseFormValues {
  const { contractId, merchant, currency, date, category, note, ocrConfidence } = expense;
  return {
    contractId,
    merchant,
    currency,
    date,
    category,
    note,
    ocrConfidence,
    amount: toAmountInput(expense.amount),
    receipt: getServerReceipt(expense),
    enteredFields: [...RECEIPT_FIELDS],
    highlightedFields: [],
  };
}

export function getServerReceipt({ receiptUri }: Expense): Receipt | null {
  return receiptUri ? { location: 'server', path: receiptUri } : null;
}

function parseExpenseAmount(values: AmountValues, currencies: readonly Currency[]): ParsedAmount {
  const currency = currencies.find(({ code }) => code === values.currency);
  if (!currency) {
    return { error: t('expenses:errors.currencyRequired') };
  }
  const parsedAmount = parseAmount(values.amount, currency);
  return parsedAmount.amountMinor === 0 ? { error: t('expenses:errors.amountZero') } : parsedAmount;
}

/** Returns the typed amount as the API takes it, or an empty string if it is invalid. */
export function toDecimalAmount(values: AmountValues, currencies: readonly Currency[]): string {
  const { amountMinor } = parseExpenseAmount(values, currencies);
  const currency = currencies.find(({ code }) => code === values.currency);
  return amountMinor && currency ? toDecimalString(amountMinor, currency.digits) : '';
}

/** Returns null for USD and without a cached rate. The server computes the binding figure. */
export function estimateUsdCents(
  decimalAmount: string,
  currency: string,
  fxRates: FxRates | undefined,
): number | null {
  const rate = fxRates?.rates[currency];
  if (!decimalAmount || !rate || currency === USD.code) {
    return null;
  }
  return new Big(decimalAmount).times(100).div(rate).round(0, Big.roundHalfUp).toNumber();
}

export function getEarliestExpenseDate(): string {
  return toCalendarDate(moment().subtract(MAX_AGE_DAYS, 'days'));
}

export function getDateError(date: string, contract: Contract | undefined): string | undefined {
  const today = getToday();
  if (date > today) {
    return t('expenses:errors.dateInFuture');
  }
  if (date < getEarliestExpenseDate()) {
    return t('expenses:errors.dateTooOld', { dayCount: MAX_AGE_DAYS });
  }
  if (contract?.endDate && contract.endDate < today) {
    if (date < contract.startDate || date > contract.endDate) {
      return t('expenses:errors.dateOutsideContract', {
        startDate: formatLongDate(contract.startDate),
        endDate: formatLongDate(contract.endDate),
      });
    }
  }
  return undefined;
}

export function createExpenseSchema(
  currencies: readonly Currency[],
  contracts: readonly Contract[],
): Schema {
  return object({
    merchant: string().trim().required(t('expenses:errors.merchantRequired')),
    amount: string().test((amount = '', { parent, createError }) => {
      const { error } = parseExpenseAmount({ amount, currency: parent.currency }, currencies);
      return !error || createError({ message: () => error });
    }),
    date: string().test((date = '', { parent, createError }) => {
      const contract = contracts.find(({ id }) => id === parent.contractId);
      const message = getDateError(date, contract);
      return !message || createError({ message });
    }),
  });
}
