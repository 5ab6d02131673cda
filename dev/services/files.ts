import type { FileService } from '@/services/files';

// The browser's Cache Storage stands in for the document directory, so files survive a reload.
const CACHE_NAME = 'files';

function toRequest(path: string): Request {
  return new Request(`/files/${path.split('/').map(encodeURIComponent).join('/')}`);
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

async function saveBlob(path: string, blob: Blob): Promise<string> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(toRequest(path), new Response(blob));
  return URL.createObjectURL(blob);
}

async function getFileUri(path: string): Promise<string | null> {
  const response = await caches.match(toRequest(path));
  return response ? URL.createObjectURL(await response.blob()) : null;
}

async function listRelativePaths(directoryPath: string): Promise<string[]> {
  const prefix = `${toRequest(directoryPath).url}/`;
  const cache = await caches.open(CACHE_NAME);
  const requests = await cache.keys();
  return requests
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ url }) => decodeURIComponent(url.slice(prefix.length)));
}

async function deleteFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(toRequest(path));
}

export const browserFileService: FileService = {
  deleteFile,
  getFileUri,

  saveFile: (path, bytes, type) => saveBlob(path, new Blob([bytes], { type })),

  copyFile: async (sourceUri, path) => saveBlob(path, await readBlob(sourceUri)),

  async listFiles(directoryPath) {
    const relativePaths = await listRelativePaths(directoryPath);
    return relativePaths.filter((relativePath) => !relativePath.includes('/'));
  },

  deleteCachedFile: async (uri) => URL.revokeObjectURL(uri),

  async deleteDirectory(path) {
    for (const relativePath of await listRelativePaths(path)) {
      await deleteFile(`${path}/${relativePath}`);
    }
  },

  async shareFile(path) {
    const link = document.createElement('a');
    link.href = (await getFileUri(path)) ?? '';
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },

  createUploadPart: async (uri, { name, type }) => new File([await readBlob(uri)], name, { type }),
};
