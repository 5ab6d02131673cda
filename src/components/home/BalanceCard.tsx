import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Home } from '@/api/generated';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { FernWatermark } from '@/components/ui/FernMark';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAnimatedInteger } from '@/hooks/useAnimatedInteger';
import { toggleBalanceVisibility, usePreferencesStore } from '@/store/preferences.store';
import { spacing } from '@/theme/metrics';
import { formatShortDate } from '@/utils/dates';
import { formatCents, HIDDEN_AMOUNT } from '@/utils/money';

export function BalanceCard({
  wallet,
  nextPayday,
}: Pick<Home, 'wallet' | 'nextPayday'>): ReactNode {
  const { t } = useTranslation('activity');
  const isHidden = usePreferencesStore((state) => state.isBalanceHidden);
  const displayedCents = useAnimatedInteger(wallet.availableCents);
  const [dollars, cents] = formatCents(displayedCents).split(/(?=[.,]\d{2}\D*$)/);
  const details = [
    wallet.pendingCents > 0 &&
      t('home.pending', { amount: isHidden ? HIDDEN_AMOUNT : formatCents(wallet.pendingCents) }),
    nextPayday && t('home.nextPay', { date: formatShortDate(nextPayday) }),
  ];

  return (
    <FeatureCard gap="none" style={styles.card}>
      <FernWatermark size={210} right={-50} top={-24} />
      <Touchable
        aria-label={t(isHidden ? 'home.showBalance' : 'home.hideBalance')}
        onPress={toggleBalanceVisibility}
        style={styles.toggle}
      >
        <Typography variant="caption" color="onBrandSecondary">
          {t('home.availableBalance')}
        </Typography>
        <Icon
          name={isHidden ? 'eye-off-outline' : 'eye-outline'}
          size={18}
          color="onBrandSecondary"
        />
      </Touchable>
      <View
        accessible
        role="group"
        aria-label={`${t('home.availableBalance')}: ${isHidden ? t('home.hidden') : formatCents(wallet.availableCents)}`}
      >
        <Typography variant="amountLarge" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
          {isHidden ? HIDDEN_AMOUNT : dollars}
          {!isHidden && (
            <Typography variant="amount" color="onBrandSecondary" style={styles.cents}>
              {cents}
            </Typography>
          )}
        </Typography>
      </View>
      <Typography variant="caption" color="onBrandSecondary" style={styles.details}>
        {details.filter(Boolean).join(' · ') || t('home.heldInDollars')}
      </Typography>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  // On a phone, the line height of nested text applies to the whole line.
  cents: { lineHeight: undefined },
  toggle: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    zIndex: 1,
  },
  details: { marginTop: spacing.md },
});
