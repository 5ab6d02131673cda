import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReceiptImageSource } from '@/api/receipts.api';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { Receipt } from '@/screens/expenses/expenseFormValues';

interface ReceiptImageProps {
  receipt: Receipt;
  contentFit: ImageContentFit;
}

export function ReceiptImage({ receipt, contentFit }: ReceiptImageProps): ReactNode {
  const { t } = useTranslation('expenses');
  const source = useReceiptImageSource(receipt);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed || source === null) {
    return (
      <Stack fill gap="xs" align="center" justify="center">
        <Icon name="image-outline" size={24} color="textSecondary" />
        <Typography variant="label" color="textSecondary" align="center">
          {t('receipt.loadFailed')}
        </Typography>
      </Stack>
    );
  }
  return (
    <Image
      source={source}
      alt={t('receipt.title')}
      contentFit={contentFit}
      contentPosition={contentFit === 'cover' ? 'top' : 'center'}
      // The disk cache would outlive sign-out.
      cachePolicy="memory"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { flex: 1, pointerEvents: 'none' } });
