import { t } from 'i18next';

import { formatCents, USD } from '@/utils/money';
import { parseAmount, type ParsedAmount } from '@/utils/parseAmount';

interface AmountLimits {
  minimumCents: number;
  availableCents: number;
}

export function validateWithdrawalAmount(
  text: string,
  { minimumCents, availableCents }: AmountLimits,
): ParsedAmount {
  const parsed = parseAmount(text, USD);
  if (parsed.amountMinor === undefined) {
    return parsed;
  }
  if (parsed.amountMinor > availableCents) {
    return {
      error: t('withdrawals:amount.exceedsBalance', { amount: formatCents(availableCents) }),
    };
  }
  if (parsed.amountMinor < minimumCents) {
    return { error: t('withdrawals:amount.belowMinimum', { amount: formatCents(minimumCents) }) };
  }
  return parsed;
}
