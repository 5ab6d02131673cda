import type { FileService } from '@/services/files';

export function createFakeFileService(): FileService {
  const uriByPath = new Map<string, string>();

  async function createFile(path: string): Promise<string> {
    const uri = `file:///documents/${path}`;
    uriByPath.set(path, uri);
    return uri;
  }

  return {
    saveFile: jest.fn(createFile),
    copyFile: jest.fn((_sourceUri, path) => createFile(path)),
    getFileUri: async (path) => uriByPath.get(path) ?? null,
    async deleteDirectory(directoryPath) {
      for (const path of uriByPath.keys()) {
        if (path.startsWith(`${directoryPath}/`)) {
          uriByPath.delete(path);
        }
      }
    },
    shareFile: jest.fn().mockResolvedValue(undefined),
    // The content of an uploaded file is its URI, so a test can tell which file was sent.
    createUploadPart: async (uri, { name, type }) => new File([uri], name, { type }),
  };
}
