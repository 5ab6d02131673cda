import type { FileService } from '@/services/files';

export const nativeFileService: FileService = {};
