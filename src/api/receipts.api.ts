import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import type { Receipt } from '@/screens/expenses/expenseFormValues';
import { useServices } from '@/services';
import { useAuthStore } from '@/store/auth.store';

import { buildApiUrl } from './httpClient';

/** Returns undefined while a file is looked up, and null if it is missing. */
export function useReceiptImageSource({ location, path }: Receipt): ImageSource | null | undefined {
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
