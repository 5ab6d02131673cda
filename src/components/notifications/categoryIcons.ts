import type { NotificationCategory } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';

export const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  pay: 'arrow-down',
  withdrawals: 'arrow-up',
  cards: 'card-outline',
  reviews: 'receipt-outline',
  contracts: 'document-text-outline',
  insurance: 'shield-checkmark-outline',
  security: 'lock-closed-outline',
};
