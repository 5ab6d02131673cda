import type { Card, CardState } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import { type CardColors, cardColors } from '@/theme/cardColors';
import type { Tone } from '@/theme/colors';

export const STATE_APPEARANCES: Record<CardState, { tone: Tone; icon?: IconName }> = {
  ordered: { tone: 'neutral', icon: 'hourglass-outline' },
  shipped: { tone: 'info', icon: 'airplane-outline' },
  inactive: { tone: 'warning', icon: 'lock-closed-outline' },
  active: { tone: 'success' },
  frozen: { tone: 'info', icon: 'snow' },
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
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
