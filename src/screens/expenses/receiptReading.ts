import type { Currency, ReceiptReading } from '@/api/generated';
import { getToday } from '@/utils/dates';
import { toAmountInput } from '@/utils/money';

import {
  type ExpenseFormValues,
  MAX_MERCHANT_LENGTH,
  RECEIPT_FIELDS,
  type ReceiptField,
} from './expenseFormValues';

export const MIN_CONFIDENCE = 0.6;

/** Fills the fields that the worker has not set, and highlights those that are uncertain. */
export function applyReading(
  values: ExpenseFormValues,
  reading: ReceiptReading,
  currencies: readonly Currency[],
): ExpenseFormValues {
  const suggestions: Pick<ExpenseFormValues, ReceiptField> = {
    merchant: reading.merchant?.slice(0, MAX_MERCHANT_LENGTH) ?? '',
    amount: toAmountInput(reading.amount ?? ''),
    currency: currencies.find(({ code }) => code === reading.currency)?.code ?? values.currency,
    date: reading.date ?? getToday(),
    category: reading.category,
  };
  const openFields = RECEIPT_FIELDS.filter((field) => !values.enteredFields.includes(field));
  const newValues: ExpenseFormValues = {
    ...values,
    ...Object.fromEntries(openFields.map((field) => [field, suggestions[field]])),
  };

  function isUncertain(field: ReceiptField): boolean {
    // Printed separators depend on the currency: "3.000" is 3000 EUR or 3 KWD.
    const dependsOnCurrency = field === 'amount' || field === 'currency';
    return (
      Math.min(reading.confidence, reading.fieldConfidence[field]) < MIN_CONFIDENCE ||
      (dependsOnCurrency && newValues.currency !== reading.currency)
    );
  }

  return {
    ...newValues,
    ocrConfidence: reading.confidence,
    highlightedFields: openFields.filter(isUncertain),
  };
}

/** Sets a field for the worker. A field that they empty is open to OCR again. */
export function applyInput(
  values: ExpenseFormValues,
  field: ReceiptField,
  value: string,
): ExpenseFormValues {
  const otherEnteredFields = values.enteredFields.filter((name) => name !== field);
  return {
    ...values,
    [field]: value,
    enteredFields: value ? [...otherEnteredFields, field] : otherEnteredFields,
    highlightedFields: values.highlightedFields.filter((name) => name !== field),
  };
}
