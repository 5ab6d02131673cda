/** The photos of unsent expenses. They are in the document directory, which the OS never purges. */
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { ApiError } from '@/api/errors';
import type { FileService } from '@/services/files';

import type { OutboxItem } from './outboxItem';

export const RECEIPT_MISSING_CODE = 'receipt_missing';

export function getReceiptDirectory(userId: string): string {
  return `receipts/${userId}`;
}

/** Returns the path of the copy. */
export async function saveReceiptFile(
  files: FileService,
  userId: string,
  sourceUri: string,
): Promise<string> {
  const path = `${getReceiptDirectory(userId)}/${randomUUID()}.jpg`;
  await files.copyFile(sourceUri, path);
  return path;
}

export async function createReceiptUpload(files: FileService, path: string): Promise<Blob> {
  const uri = await files.getFileUri(path);
  if (!uri) {
    throw new ApiError({ code: RECEIPT_MISSING_CODE, reason: t('expenses:receipt.missing') });
  }
  return files.createUploadPart(uri, { name: 'receipt.jpg', type: 'image/jpeg' });
}

/** Returns the paths of the photos of `userId` that no item in `items` refers to. */
export async function listUnusedReceiptPaths(
  files: FileService,
  userId: string,
  items: readonly OutboxItem[],
): Promise<string[]> {
  const usedPaths = items.map((item) => item.kind === 'expense' && item.values.receipt?.path);
  const directory = getReceiptDirectory(userId);
  const fileNames = await files.listFiles(directory);
  return fileNames
    .map((name) => `${directory}/${name}`)
    .filter((path) => !usedPaths.includes(path));
}
