import type { PdfViewerService } from '@/services/pdfViewer';

export function createFakePdfViewerService(): PdfViewerService {
  return {};
}
