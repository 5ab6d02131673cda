import type { Transaction, TransactionStatus, TransactionType } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const TRANSACTION_ICONS: Record<TransactionType, IconName> = {
  payroll_in: 'arrow-down',
  card_spend: 'card-outline',
  withdrawal: 'arrow-up',
  insurance_premium: 'shield-checkmark-outline',
  refund: 'return-down-back',
  fee: 'pricetag-outline',
};

export const STATUS_TONES: Record<TransactionStatus, Tone> = {
  pending: 'warning',
  processing: 'info',
  completed: 'success',
  failed: 'danger',
  reversed: 'neutral',
};

/**
 * Returns true for a declined or released card spend, which does not count towards the balance.
 * A failed withdrawal does count, because a separate refund returns its amount.
 */
export function isVoided({ type, status }: Transaction): boolean {
  return type === 'card_spend' && (status === 'failed' || status === 'reversed');
}
