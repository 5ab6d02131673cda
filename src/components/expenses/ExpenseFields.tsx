import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExpenseCategory } from '@/api/generated';
import { useFxRates } from '@/api/reference.api';
import { CurrencyField } from '@/components/forms/CurrencyField';
import { DateField } from '@/components/ui/DateField';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { Row, Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { FieldBinding, Form } from '@/hooks/useForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  estimateUsdCents,
  type ExpenseFormValues,
  getEarliestExpenseDate,
  MAX_MERCHANT_LENGTH,
  MAX_NOTE_LENGTH,
  type ReceiptField,
} from '@/screens/expenses/expenseFormValues';
import { applyInput, MIN_CONFIDENCE } from '@/screens/expenses/receiptReading';
import { getToday } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { CATEGORY_ICONS } from './expenseAppearance';

interface ExpenseFieldsProps {
  form: Form<ExpenseFormValues>;
  decimalAmount: string;
}

export function ExpenseFields({ form, decimalAmount }: ExpenseFieldsProps): ReactNode {
  const { t } = useTranslation('expenses');
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { data: fxRates } = useFxRates();
  const usdCents = estimateUsdCents(decimalAmount, form.values.currency, fxRates);
  const estimateKey = isOnline ? 'form.estimate' : 'form.offlineEstimate';
  const categoryOptions = Object.values(ExpenseCategory).map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

  function bindReceiptField(field: ReceiptField): FieldBinding & FieldProps {
    return {
      ...form.bindField(field),
      label: t(`fields.${field}`),
      isHighlighted: form.values.highlightedFields.includes(field),
      onChange: (value) => void form.setValues((values) => applyInput(values, field, value)),
    };
  }

  return (
    <>
      <ReviewNotice {...form.values} />
      <TextField
        {...bindReceiptField('merchant')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_MERCHANT_LENGTH}
      />
      <Row wrap={isLargeText} gap="sm" align="flex-start">
        <Stack style={isLargeText ? styles.fullWidth : styles.amount}>
          <TextField
            {...bindReceiptField('amount')}
            inputMode="decimal"
            autoComplete="off"
            hint={usdCents === null ? undefined : t(estimateKey, { amount: formatCents(usdCents) })}
          />
        </Stack>
        <Stack fill>
          <CurrencyField {...bindReceiptField('currency')} isCompact />
        </Stack>
      </Row>
      <DateField
        {...bindReceiptField('date')}
        minimumDate={getEarliestExpenseDate()}
        maximumDate={getToday()}
      />
      <SelectField {...bindReceiptField('category')} options={categoryOptions} />
      <TextField
        {...form.bindField('note')}
        label={t('form.note')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </>
  );
}

function ReviewNotice({ highlightedFields, ocrConfidence }: ExpenseFormValues): ReactNode {
  const { t } = useTranslation('expenses');
  if (highlightedFields.length === 0) {
    return null;
  }
  const isHardToRead = ocrConfidence !== null && ocrConfidence < MIN_CONFIDENCE;
  const fields = highlightedFields.map((field) => t(`fields.${field}`)).join(', ');
  const message = isHardToRead ? t('form.hardToRead') : t('form.checkFields', { fields });
  return <Notice tone="warning" message={message} />;
}

const styles = StyleSheet.create({ amount: { flex: 1.6 }, fullWidth: { width: '100%' } });
