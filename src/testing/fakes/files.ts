import type { FileService } from '@/services/files';

export function createFakeFileService(): FileService {
  return {};
}
