import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/services/files';

async function writeAtomically(path: string, write: (file: File) => unknown): Promise<string> {
  const file = new File(Paths.document, path);
  const partialFile = new File(Paths.document, `${path}.partial`);
  partialFile.create({ intermediates: true, overwrite: true });
  await write(partialFile);
  await partialFile.move(file, { overwrite: true });
  return file.uri;
}

export const nativeFileService: FileService = {
  saveFile: (path, bytes) => writeAtomically(path, (file) => file.write(bytes)),

  copyFile: (sourceUri, path) =>
    writeAtomically(path, (file) => new File(sourceUri).copy(file, { overwrite: true })),

  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) {
      file.delete();
    }
  },

  async deleteCachedFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) {
      new File(uri).delete();
    }
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },

  shareFile: (path, mimeType) => shareAsync(new File(Paths.document, path).uri, { mimeType }),

  // React Native's FormData streams a `{uri, name, type}` object from disk.
  createUploadPart: async (uri, metadata) => ({ uri, ...metadata }) as unknown as Blob,
};
