import type { FileService } from '@/services/files';

export function createFakeFileService(): FileService {
  const uriByPath = new Map<string, string>();

  async function createFile(path: string): Promise<string> {
    const uri = `file:///documents/${path}`;
    uriByPath.set(path, uri);
    return uri;
  }

  function listPaths(directoryPath: string): string[] {
    return [...uriByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    saveFile: jest.fn(createFile),
    copyFile: jest.fn((_sourceUri, path) => createFile(path)),
    getFileUri: async (path) => uriByPath.get(path) ?? null,
    listFiles: async (directoryPath) =>
      listPaths(directoryPath)
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes('/')),
    deleteFile: async (path) => void uriByPath.delete(path),
    deleteCachedFile: jest.fn().mockResolvedValue(undefined),
    deleteDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => uriByPath.delete(path)),
    shareFile: jest.fn().mockResolvedValue(undefined),
    // The content of an uploaded file is its URI, so a test can tell which file was sent.
    createUploadPart: async (uri, { name, type }) => new File([uri], name, { type }),
  };
}
