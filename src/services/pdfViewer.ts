import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** A URI from the file service. */
  uri: string;
  title: string;
  onLoad?: () => void;
  onError: (error: Error) => void;
}

export interface PdfViewerService {
  /** Fills its parent. */
  View: ComponentType<PdfViewProps>;
}
