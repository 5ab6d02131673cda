import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const BENEFITS = [
  { name: 'shops', icon: 'storefront-outline' },
  { name: 'currencies', icon: 'globe-outline' },
  { name: 'controls', icon: 'shield-checkmark-outline' },
] as const;

export function PhysicalCardOfferTile(): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => navigation.navigate('OrderCard')} style={styles.tile}>
      <IconCircle name="add" size={56} />
      <Typography variant="heading" align="center">
        {t('offer.title')}
      </Typography>
    </Touchable>
  );
}

export function PhysicalCardOffer(): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  return (
    <>
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`offer.${name}.title`)}
            subtitle={t(`offer.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Button label={t('offer.action')} onPress={() => navigation.navigate('OrderCard')} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: radii.featureCard,
    backgroundColor: colors.surface,
  },
}));
