export type PdfViewerService = object;
