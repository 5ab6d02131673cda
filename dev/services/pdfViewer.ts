import type { PdfViewerService } from '@/services/pdfViewer';

export const browserPdfViewerService: PdfViewerService = {};
