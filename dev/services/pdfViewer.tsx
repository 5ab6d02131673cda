import type { ReactNode } from 'react';

import type { PdfViewerService, PdfViewProps } from '@/services/pdfViewer';

function BrowserPdfView({ uri, title, onLoad }: PdfViewProps): ReactNode {
  return (
    <iframe
      title={title}
      src={`${uri}#toolbar=0&view=FitH`}
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}

export const browserPdfViewerService: PdfViewerService = { View: BrowserPdfView };
