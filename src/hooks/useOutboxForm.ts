import { type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { useSendOutboxItem } from '@/api/outbox.api';
import { useUserId } from '@/store/auth.store';
import {
  discardOutboxItem,
  findOutboxItem,
  saveOutboxItem,
  useEditLock,
} from '@/store/outbox.store';
import type { ExpenseItem, TimeOffItem } from '@/store/outboxItem';
import { showToast } from '@/store/toast.store';

import { useIsOnline } from './useIsOnline';

export type ItemContent =
  | Pick<ExpenseItem, 'kind' | 'values' | 'decimalAmount' | 'expenseId'>
  | Pick<TimeOffItem, 'kind' | 'values'>;

interface OutboxFormOptions {
  /** The item that the form edits. Without it, the form creates one. */
  editedItemId: string | undefined;
  /** Returns where to go once the server has accepted the item. */
  getAcceptedAction: (serverId: string) => NavigationAction;
}

interface OutboxForm {
  itemId: string;
  isLeaving: boolean;
  /** Goes back without the discard prompt. */
  leaveForm: () => void;
  saveDraft: (content: ItemContent) => Promise<void>;
  /** Queues the item and, if online, sends it. Rejects with the server's refusal. */
  submitItem: (content: ItemContent) => Promise<void>;
}

/** Saves a form through the outbox, then leaves its screen. */
export function useOutboxForm({ editedItemId, getAcceptedAction }: OutboxFormOptions): OutboxForm {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const sendItem = useSendOutboxItem();
  const [itemId] = useState(() => editedItemId ?? randomUUID());
  const [exitAction, setExitAction] = useState<NavigationAction>();
  useEditLock(itemId);

  // Leaving in an effect lets the render with `isLeaving` turn the discard prompt off first.
  useEffect(() => exitAction && navigation.dispatch(exitAction), [exitAction, navigation]);

  async function saveItem(content: ItemContent, status: 'draft' | 'queued'): Promise<void> {
    if (findOutboxItem(itemId)?.status === 'unconfirmed') {
      throw new ApiError({ code: 'item_unconfirmed', reason: t('outbox.alreadySent') });
    }
    await saveOutboxItem({ ...content, id: itemId, userId, status, savedAt: Date.now() });
  }

  function leaveForm(action: NavigationAction = StackActions.pop()): void {
    setExitAction((previousAction) => previousAction ?? action);
  }

  async function saveDraft(content: ItemContent): Promise<void> {
    await saveItem(content, 'draft');
    showToast(t('outbox.draftSaved'));
    leaveForm();
  }

  async function submitItem(content: ItemContent): Promise<void> {
    await saveItem(content, 'queued');
    if (!isOnline) {
      showToast(t('outbox.queued'));
      leaveForm();
      return;
    }
    const delivery = await sendItem(itemId);
    if (delivery.outcome === 'accepted') {
      showToast(t(`outbox.accepted.${content.kind}`));
      leaveForm(getAcceptedAction(delivery.serverId));
    } else if (delivery.outcome === 'refused') {
      if (!navigation.isFocused()) {
        showToast(t(`outbox.refused.${content.kind}`), 'danger');
      } else if (!editedItemId) {
        // The open form holds the input of a new item, and asks before it is discarded.
        await discardOutboxItem(itemId);
      }
      throw delivery.error;
    } else {
      showToast(t('outbox.willRetry'));
      leaveForm();
    }
  }

  return { itemId, isLeaving: exitAction !== undefined, leaveForm, saveDraft, submitItem };
}
