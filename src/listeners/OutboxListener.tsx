import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendOutboxItem } from '@/api/outbox.api';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';
import { useUserId } from '@/store/auth.store';
import { loadOutbox, unloadOutbox, useOutboxStore } from '@/store/outbox.store';
import type { OutboxItem } from '@/store/outboxItem';
import { listUnusedReceiptPaths } from '@/store/receiptFiles';
import { showToast } from '@/store/toast.store';

export const OUTBOX_RETRY_INTERVAL_MS = 15_000;

/** Loads the signed-in user's outbox and sends its items whenever the phone is online. */
export function OutboxListener(): null {
  const userId = useUserId();

  useEffect(() => {
    void loadOutbox(userId);
    return unloadOutbox;
  }, [userId]);
  useBackgroundDelivery(userId);
  useReceiptCleanup(userId);

  return null;
}

function listSendableItems(userId: string): OutboxItem[] {
  const { items, editedItemIds } = useOutboxStore.getState();
  return items.filter(
    (item) => item.userId === userId && item.status !== 'draft' && !editedItemIds.includes(item.id),
  );
}

function useBackgroundDelivery(userId: string): void {
  const { t } = useTranslation('expenses');
  const isOnline = useIsOnline();
  const sendItem = useSendOutboxItem();
  const isSending = useRef(false);
  const hasSendableItems = useOutboxStore(() => listSendableItems(userId).length > 0);

  async function sendItems(): Promise<void> {
    for (const item of listSendableItems(userId)) {
      // The worker may have gone offline, or opened this item, while an earlier one was sent.
      if (!onlineManager.isOnline() || !listSendableItems(userId).includes(item)) {
        continue;
      }
      const delivery = await sendItem(item.id);
      if (delivery.outcome === 'accepted') {
        showToast(t(`outbox.accepted.${item.kind}`));
      } else if (delivery.outcome === 'refused') {
        showToast(t(`outbox.refused.${item.kind}`), 'danger');
      } else if (delivery.outcome === 'unknown' && !delivery.hasResponse) {
        return;
      }
    }
  }

  const sendItemsIfIdle = useEffectEvent(() => {
    if (!isSending.current) {
      isSending.current = true;
      void sendItems().finally(() => (isSending.current = false));
    }
  });

  useEffect(() => {
    if (!isOnline || !hasSendableItems) {
      return;
    }
    sendItemsIfIdle();
    const timer = setInterval(() => sendItemsIfIdle(), OUTBOX_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasSendableItems]);
}

/** Deletes the photos of sent, deleted and abandoned expenses. */
function useReceiptCleanup(userId: string): void {
  const { files } = useServices();
  const state = useOutboxStore();

  useEffect(() => {
    // An open form may hold a photo that no item refers to yet.
    if (state.loadedUserId !== userId || state.editedItemIds.length > 0) {
      return;
    }
    void listUnusedReceiptPaths(files, userId, state.items).then(async (paths) => {
      if (useOutboxStore.getState() === state) {
        await Promise.all(paths.map((path) => files.deleteFile(path)));
      }
    });
  }, [files, state, userId]);
}
