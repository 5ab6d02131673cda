import type { FileService } from '@/services/files';

export const browserFileService: FileService = {};
