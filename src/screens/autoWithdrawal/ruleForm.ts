import { t } from 'i18next';
import { type AnyObjectSchema, object, string } from 'yup';

import type { AutoWithdrawalRule, AutoWithdrawalTermsRequest } from '@/api/generated';
import { formatRoundCents, toDollarInput, USD } from '@/utils/money';
import { parseAmount } from '@/utils/parseAmount';

const DEFAULT_PERCENTAGE = 50;

interface RuleValues extends Pick<AutoWithdrawalTermsRequest, 'destinationId' | 'mode'> {
  percentage: string;
  fixedAmount: string;
}

export function toRuleValues(rule: AutoWithdrawalRule | null): RuleValues {
  return {
    destinationId: rule?.destination?.id ?? '',
    mode: rule?.mode ?? 'all',
    percentage: String(rule?.percentage ?? DEFAULT_PERCENTAGE),
    fixedAmount: rule?.fixedCents ? toDollarInput(rule.fixedCents) : '',
  };
}

export function toTermsRequest(values: RuleValues): AutoWithdrawalTermsRequest {
  const { destinationId, mode, percentage, fixedAmount } = values;
  return {
    destinationId,
    mode,
    percentage: mode === 'percentage' ? parsePercentage(percentage) : undefined,
    fixedCents: mode === 'fixed' ? parseAmount(fixedAmount, USD).amountMinor : undefined,
  };
}

export function createRuleSchema(minimumCents: number): AnyObjectSchema {
  const belowMinimum = t('autoWithdrawal:form.belowMinimum', {
    amount: formatRoundCents(minimumCents),
  });
  return object({
    destinationId: string().required(t('autoWithdrawal:form.destinationRequired')),
    percentage: string().test(
      'percentage',
      t('autoWithdrawal:form.percentageInvalid'),
      (text = '', { parent }) =>
        parent.mode !== 'percentage' || parsePercentage(text) !== undefined,
    ),
    fixedAmount: string().test((text = '', { parent, createError }) => {
      const { amountMinor = 0, error = belowMinimum } = parseAmount(text, USD);
      return (
        parent.mode !== 'fixed' || amountMinor >= minimumCents || createError({ message: error })
      );
    }),
  });
}

/** Returns what `values` would send of `payCents`, or 0 if the amount is invalid or too small. */
export function estimateSentCents(
  values: RuleValues,
  payCents: number,
  minimumCents: number,
): number {
  const { mode, percentage, fixedCents } = toTermsRequest(values);
  const sentCents = {
    all: payCents,
    percentage: Math.round((payCents * (percentage ?? 0)) / 100),
    fixed: Math.min(fixedCents ?? 0, payCents),
  }[mode];
  return sentCents < minimumCents ? 0 : sentCents;
}

function parsePercentage(text: string): number | undefined {
  const { amountMinor = 0 } = parseAmount(text.replace('%', ''), { ...USD, digits: 0 });
  return amountMinor >= 1 && amountMinor <= 100 ? amountMinor : undefined;
}
