import { useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildApiUrl } from '@/api/httpClient';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { Receipt } from '@/screens/expenses/expenseFormValues';
import { useServices } from '@/services';
import { useAuthStore } from '@/store/auth.store';

interface ReceiptImageProps {
  receipt: Receipt;
  contentFit: ImageContentFit;
}

export function ReceiptImage({ receipt, contentFit }: ReceiptImageProps): ReactNode {
  const { t } = useTranslation('expenses');
  const source = useImageSource(receipt);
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

/** Returns undefined while a file is looked up, and null if it is missing. */
function useImageSource({ location, path }: Receipt): ImageSource | null | undefined {
  const { files } = useServices();
  const sessionToken = useAuthStore((state) => state.session?.sessionToken);
  const fileQuery = useQuery({
    queryKey: ['receiptFile', path],
    queryFn: async () => {
      const uri = await files.getFileUri(path);
      return uri ? { uri } : null;
    },
    enabled: location === 'phone',
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const serverSource = useMemo(
    () => ({ uri: buildApiUrl(path), headers: { Authorization: `Bearer ${sessionToken}` } }),
    [path, sessionToken],
  );
  return location === 'phone' ? fileQuery.data : serverSource;
}

const styles = StyleSheet.create({ image: { flex: 1, pointerEvents: 'none' } });
