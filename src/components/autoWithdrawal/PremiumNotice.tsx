import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { formatRoundCents } from '@/utils/money';

export function PremiumNotice({ premiumCents }: { premiumCents: number }): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  const message = t('rule.premium', { amount: formatRoundCents(premiumCents) });
  return premiumCents > 0 && <Notice icon="shield-checkmark-outline" message={message} />;
}
