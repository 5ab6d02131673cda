import type { PdfViewerService } from '@/services/pdfViewer';

export const nativePdfViewerService: PdfViewerService = {};
