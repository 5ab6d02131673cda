import type { Card, CardState } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import { type CardColors, cardColors } from '@/theme/cardColors';

/** An active card shows the logo instead. */
export const STATE_ICONS: Partial<Record<CardState, IconName>> = {
  ordered: 'hourglass-outline',
  shipped: 'airplane-outline',
  inactive: 'lock-closed-outline',
  frozen: 'snow',
};

export function isActivated(card: Card): boolean {
  return card.state === 'active' || card.state === 'frozen';
}

export function getCardColors(card: Card): CardColors {
  if (!isActivated(card)) {
    return cardColors.unactivated;
  }
  return card.state === 'frozen' ? cardColors.frozen : cardColors[card.kind];
}

/** Groups the digits in fours. Missing leading digits are masked. */
export function formatCardNumber(digits: string): string {
  return digits.padStart(16, '•').replace(/.{4}(?!$)/g, '$& ');
}
