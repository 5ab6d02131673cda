import type { Expense, ExpenseCategory, ExpenseStatus } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  travel: 'airplane-outline',
  meals: 'restaurant-outline',
  equipment: 'desktop-outline',
  software: 'code-slash-outline',
  other: 'pricetag-outline',
};

export const STATUS_TONES: Record<ExpenseStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'info',
  rejected: 'danger',
  reimbursed: 'success',
};

export function isEditable({ status }: Expense): boolean {
  return status === 'draft' || status === 'rejected';
}
