import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import type { PdfViewerService, PdfViewProps } from '@/services/pdfViewer';

function FakePdfView({ title, onLoad }: PdfViewProps): ReactNode {
  useEffect(() => onLoad?.(), [onLoad]);
  return <View accessible role="document" aria-label={title} />;
}

export function createFakePdfViewerService(): PdfViewerService {
  return { View: FakePdfView };
}
