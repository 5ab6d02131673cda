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

export const browserFileService: FileService = {
  getFileUri,

  saveFile: (path, bytes, type) => saveBlob(path, new Blob([bytes], { type })),

  copyFile: async (sourceUri, path) => saveBlob(path, await readBlob(sourceUri)),

  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (request.url.startsWith(`${toRequest(path).url}/`)) {
        await cache.delete(request);
      }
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
