import { t } from 'i18next';

import type { Destination, DestinationType, PayoutMethod } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import { formatShortDate } from '@/utils/dates';
import { formatDecimal, formatRoundCents } from '@/utils/money';

export const DESTINATION_ICONS: Record<DestinationType, IconName> = {
  bank: 'business-outline',
  wise: 'globe-outline',
  paypal: 'logo-paypal',
  payoneer: 'wallet-outline',
  crypto: 'cube-outline',
};

type Advantage = 'cheapest' | 'fastest';

export function getDestinationName({
  label,
  currency,
}: Pick<Destination, 'label' | 'currency'>): string {
  return `${label} · ${currency}`;
}

/** "0.5% fee · Arrives by 11 Jan" */
export function describeTerms({ fixedFeeCents, feeBasisPoints, expectedOn }: PayoutMethod): string {
  const feeParts = [
    fixedFeeCents > 0 && formatRoundCents(fixedFeeCents),
    feeBasisPoints > 0 && `${formatDecimal(feeBasisPoints / 100)}%`,
  ];
  const fee = feeParts.filter(Boolean).join(' + ');
  return t('withdrawals:terms.summary', {
    fee: fee ? t('withdrawals:terms.fee', { fee }) : t('withdrawals:terms.noFee'),
    date: formatShortDate(expectedOn),
  });
}

/** Returns the ways in which `method` is the best of `methods`. A tie among most counts for none. */
export function findAdvantages(
  method: PayoutMethod,
  methods: PayoutMethod[],
  amountCents: number,
): Advantage[] {
  const measures: Record<Advantage, (candidate: PayoutMethod) => number> = {
    cheapest: (candidate) =>
      candidate.fixedFeeCents * 10_000 + candidate.feeBasisPoints * amountCents,
    fastest: (candidate) => candidate.businessDays,
  };
  return (['cheapest', 'fastest'] as const).filter((advantage) => {
    const value = measures[advantage](method);
    const values = methods.map(measures[advantage]);
    const tieCount = values.filter((otherValue) => otherValue === value).length;
    return value === Math.min(...values) && tieCount <= values.length / 2;
  });
}
