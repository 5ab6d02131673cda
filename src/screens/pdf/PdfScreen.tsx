import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { DownloadSource } from '@/api/downloads.api';
import { PdfReader } from '@/components/pdf/PdfReader';

export function PdfScreen({
  route,
}: StaticScreenProps<{ title: string; source: DownloadSource }>): ReactNode {
  return <PdfReader title={route.params.title} source={route.params.source} />;
}
