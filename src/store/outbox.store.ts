/** Expenses and time off requests that exist only on the phone. They outlive sign-out. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FileService } from '@/services/files';

import { useAuthStore } from './auth.store';
import type { OutboxItem } from './outboxItem';
import { getReceiptDirectory } from './receiptFiles';

interface OutboxState {
  /** The user whose items have been read from storage. */
  loadedUserId: string | null;
  /** Oldest first. */
  items: OutboxItem[];
  /** The IDs that open forms save under. These items are not sent in the background. */
  editedItemIds: string[];
}

export const useOutboxStore = create<OutboxState>(() => ({
  loadedUserId: null,
  items: [],
  editedItemIds: [],
}));

export async function loadOutbox(userId: string): Promise<void> {
  const entries = await AsyncStorage.multiGet(await listStorageKeys(userId));
  const items = entries.flatMap(([, json]) => (json ? [JSON.parse(json) as OutboxItem] : []));
  useOutboxStore.setState({ loadedUserId: userId, items: sortItems(items) });
}

export function unloadOutbox(): void {
  useOutboxStore.setState({ loadedUserId: null, items: [] });
}

/** Erases the items of `userId` and their receipts, whether or not that user is signed in. */
export async function clearOutbox(userId: string, files: FileService): Promise<void> {
  useOutboxStore.setState(({ items }) => ({
    items: items.filter((item) => item.userId !== userId),
  }));
  const keys = await listStorageKeys(userId);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  await files.deleteDirectory(getReceiptDirectory(userId));
}

export function findOutboxItem(itemId: string): OutboxItem | undefined {
  return useOutboxStore.getState().items.find((item) => item.id === itemId);
}

/** Adds or replaces `item` at once, and resolves when it is on disk. A failed write is undone. */
export async function saveOutboxItem(item: OutboxItem): Promise<void> {
  const previousItem = findOutboxItem(item.id);
  replaceItem(item.id, item);
  try {
    await AsyncStorage.setItem(getKeyPrefix(item.userId) + item.id, JSON.stringify(item));
  } catch (error) {
    replaceItem(item.id, previousItem);
    throw error;
  }
}

export async function removeOutboxItem(item: OutboxItem): Promise<void> {
  replaceItem(item.id, undefined);
  await AsyncStorage.removeItem(getKeyPrefix(item.userId) + item.id);
}

/** Removes an item for the worker. Returns false if it has been sent in the meantime. */
export async function discardOutboxItem(itemId: string): Promise<boolean> {
  const item = findOutboxItem(itemId);
  if (!item || item.status === 'unconfirmed') {
    return false;
  }
  await removeOutboxItem(item);
  return true;
}

/** Returns the items of the signed-in user, oldest first. */
export function useOutboxItems(): OutboxItem[] {
  const userId = useAuthStore((state) => state.session?.userId);
  return useOutboxStore(useShallow(({ items }) => items.filter((item) => item.userId === userId)));
}

export function useUnsentChanges(expenseId: string): OutboxItem | undefined {
  return useOutboxItems().find((item) => item.kind === 'expense' && item.expenseId === expenseId);
}

/** Lists `itemId` in `editedItemIds` while the calling form is mounted. */
export function useEditLock(itemId: string): void {
  useEffect(() => {
    useOutboxStore.setState(({ editedItemIds }) => ({ editedItemIds: [...editedItemIds, itemId] }));
    return () =>
      useOutboxStore.setState(({ editedItemIds }) => ({
        editedItemIds: editedItemIds.filter((id) => id !== itemId),
      }));
  }, [itemId]);
}

function replaceItem(itemId: string, newItem: OutboxItem | undefined): void {
  useOutboxStore.setState(({ items }) => {
    const otherItems = items.filter((item) => item.id !== itemId);
    return { items: newItem ? sortItems([...otherItems, newItem]) : otherItems };
  });
}

function sortItems(items: OutboxItem[]): OutboxItem[] {
  return items.sort((left, right) => left.savedAt - right.savedAt);
}

// Each item has its own key, so that no write can overwrite another item.
function getKeyPrefix(userId: string): string {
  return `outbox.${userId}.`;
}

async function listStorageKeys(userId: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
}
