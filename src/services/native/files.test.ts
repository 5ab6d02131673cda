import { File, Paths } from 'expo-file-system';

import { nativeFileService as files } from './files';

const BYTES = new Uint8Array([37, 80, 68, 70]);
const PATH = 'downloads/contract/document.pdf';

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory('downloads');
});

it('saves bytes under the document directory', async () => {
  await files.saveFile(PATH, BYTES, 'application/pdf');

  expect(await new File(Paths.document, PATH).text()).toBe('%PDF');
});

it('leaves no file when the write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(files.saveFile(PATH, BYTES, 'application/pdf')).rejects.toThrow('No space');

  expect(await files.getFileUri(PATH)).toBeNull();
});

it('lists the files that remain after one is deleted', async () => {
  await files.saveFile(PATH, BYTES, 'application/pdf');
  await files.saveFile('downloads/contract/annex.pdf', BYTES, 'application/pdf');

  await files.deleteFile(PATH);

  expect(await files.listFiles('downloads/contract')).toEqual(['annex.pdf']);
});

it('keeps a copy after its source is deleted', async () => {
  const sourceUri = await files.saveFile(PATH, BYTES, 'application/pdf');
  const copyUri = await files.copyFile(sourceUri, 'downloads/copies/document.pdf');

  await files.deleteDirectory('downloads/contract');

  expect(await new File(copyUri).text()).toBe('%PDF');
});

it('deletes a file in the cache directory by its URI', async () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();

  await files.deleteCachedFile(file.uri);

  expect(file.exists).toBe(false);
});

it('does not delete a file outside the cache directory by its URI', async () => {
  const uri = await files.saveFile(PATH, BYTES, 'application/pdf');

  await files.deleteCachedFile(uri);

  expect(await files.getFileUri(PATH)).toBe(uri);
});
