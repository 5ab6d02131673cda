import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  clearOutbox,
  discardOutboxItem,
  findOutboxItem,
  saveOutboxItem,
  unloadOutbox,
} from '@/store/outbox.store';
import type { ExpenseItem } from '@/store/outboxItem';
import { saveReceiptFile } from '@/store/receiptFiles';
import { createFakeServices } from '@/testing/fakes';
import { USER_ID } from '@/testing/fixtures/activity';
import { buildExpense, buildExpenseItem } from '@/testing/fixtures/expenses';
import { fillField, pressButton } from '@/testing/interactions';
import { mockEndpoint, mockOutage, mockRefusal, type RecordedRequest } from '@/testing/mockServer';
import { renderApp, setOnline, unmountApp } from '@/testing/renderApp';

import { OUTBOX_RETRY_INTERVAL_MS } from './OutboxListener';

const ATTEMPTS_PER_DELIVERY = 4;

async function storeItems(...items: ExpenseItem[]) {
  await Promise.all(items.map(saveOutboxItem));
  unloadOutbox();
}

function buildItemWithReceipt(path: string) {
  const item = buildExpenseItem();
  return { ...item, values: { ...item.values, receipt: { location: 'phone' as const, path } } };
}

function mockAcceptance() {
  mockEndpoint('get', '/expenses/expense-1', buildExpense());
  return mockEndpoint('post', '/expenses', buildExpense(), 201);
}

function listIdempotencyKeys(requests: RecordedRequest[]) {
  return requests.map((request) => request.headers.get('Idempotency-Key'));
}

async function listStoredKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox.'));
}

function waitUntilOutboxIsEmpty() {
  return waitFor(async () => expect(await listStoredKeys()).toEqual([]));
}

async function renderAfterOutage() {
  const requests = mockOutage('post', '/expenses');
  await storeItems(buildExpenseItem());
  await renderApp({ link: 'expenses' });
  await waitFor(() => expect(requests).toHaveLength(ATTEMPTS_PER_DELIVERY));
}

describe('delivery', () => {
  it('sends the queued items in order, and no draft', async () => {
    const requests = mockAcceptance();
    await storeItems(
      buildExpenseItem({ id: 'second', savedAt: 3 }),
      buildExpenseItem({ id: 'draft', savedAt: 2, status: 'draft' }),
      buildExpenseItem({ id: 'first', savedAt: 1 }),
    );

    await renderApp();

    await waitFor(async () => expect(await listStoredKeys()).toHaveLength(1));
    expect(listIdempotencyKeys(requests)).toEqual(['first', 'second']);
  });

  it('returns a refused item to the drafts with the reason', async () => {
    mockRefusal('post', '/expenses', { reason: 'The date is too old.' });
    await storeItems(buildExpenseItem());

    await renderApp({ link: 'expenses' });

    expect(await screen.findByText('The date is too old.')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Drafts' })).toBeVisible();
  });

  it.each([
    [422, 1],
    [500, ATTEMPTS_PER_DELIVERY],
  ])('continues with the next item after status %i', async (status, attemptCount) => {
    const requests = mockRefusal('post', '/expenses', {}, status);
    await storeItems(buildExpenseItem(), buildExpenseItem({ id: 'item-2', savedAt: 2 }));

    await renderApp();

    await waitFor(() => expect(requests).toHaveLength(2 * attemptCount));
    expect(listIdempotencyKeys(requests)).toContain('item-2');
  });

  it('sends the edited version of an item that was open when the phone reconnected', async () => {
    const requests = mockAcceptance();
    await storeItems(buildExpenseItem({ status: 'draft' }));
    await renderApp({ link: 'expenses' });
    await pressButton(/Café Lumen/);
    await screen.findByLabelText('Amount');
    setOnline(false);
    await pressButton('Save and send when online');
    await pressButton(/Café Lumen/);

    setOnline(true);
    await fillField('Amount', '14');
    await pressButton('Submit');

    await waitUntilOutboxIsEmpty();
    expect(requests).toMatchObject([{ body: { amount: '14.00' } }]);
  });
});

describe('an item with an unknown outcome', () => {
  it('is sent with the same key after a restart', async () => {
    await renderAfterOutage();
    unmountApp();
    const requests = mockAcceptance();

    await renderApp();

    await waitUntilOutboxIsEmpty();
    expect(listIdempotencyKeys(requests)).toEqual(['item-1']);
  });

  it('is sent again after the retry interval', async () => {
    const intervals = jest.spyOn(globalThis, 'setInterval').mock.calls;
    await renderAfterOutage();
    const requests = mockAcceptance();
    const [onInterval] = intervals.find(([, delay]) => delay === OUTBOX_RETRY_INTERVAL_MS)!;

    // A tick does nothing until the failed delivery has ended, so it is repeated.
    await waitFor(() => {
      onInterval();
      expect(requests).not.toEqual([]);
    });

    await waitUntilOutboxIsEmpty();
    expect(requests).toHaveLength(1);
  });

  it('opens an explanation in place of the form', async () => {
    await renderAfterOutage();

    await pressButton(/Café Lumen/);

    expect(screen.getByText(/may already have reached your employer/)).toBeVisible();
  });

  it('cannot be deleted', async () => {
    await renderAfterOutage();

    await act(() => discardOutboxItem('item-1'));

    expect(findOutboxItem('item-1')).toBeDefined();
  });
});

describe('ownership', () => {
  it('sends an item once when its user signs in again after a 401', async () => {
    mockRefusal('post', '/expenses', { code: 'invalid_session' }, 401);
    await storeItems(buildExpenseItem());
    await renderApp();
    await screen.findByRole('button', { name: 'Continue with Google' });
    unmountApp();
    const requests = mockAcceptance();

    await renderApp();

    await waitUntilOutboxIsEmpty();
    expect(requests).toHaveLength(1);
  });

  it('neither shows nor sends the item of another user', async () => {
    const requests = mockAcceptance();
    await storeItems(buildExpenseItem());

    await renderApp({ link: 'expenses', userId: 'user-2' });

    expect(await screen.findByText('No expenses yet')).toBeVisible();
    expect(requests).toEqual([]);
  });

  it('clears the items and receipts of one user only', async () => {
    const { files } = createFakeServices();
    const path = await saveReceiptFile(files, USER_ID, 'file:///cache/photo.jpg');
    await storeItems(
      buildItemWithReceipt(path),
      buildExpenseItem({ id: 'item-2', userId: 'user-2' }),
    );

    await clearOutbox(USER_ID, files);

    expect(await listStoredKeys()).toEqual(['outbox.user-2.item-2']);
    expect(await files.getFileUri(path)).toBeNull();
  });
});

describe('storage', () => {
  it('deletes the receipt once its expense is accepted', async () => {
    mockAcceptance();
    const services = createFakeServices();
    const path = await saveReceiptFile(services.files, USER_ID, 'file:///cache/photo.jpg');
    await storeItems(buildItemWithReceipt(path));

    await renderApp({ services });

    await waitUntilOutboxIsEmpty();
    await waitFor(async () => expect(await services.files.getFileUri(path)).toBeNull());
  });

  it('returns an item to the drafts if its receipt is missing', async () => {
    await storeItems(buildItemWithReceipt('receipts/missing.jpg'));

    await renderApp({ link: 'expenses' });

    expect(await screen.findByText(/no longer on this phone/)).toBeVisible();
  });

  it('does not keep an item that could not be written', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));

    await expect(saveOutboxItem(buildExpenseItem())).rejects.toThrow('Disk is full');

    expect(findOutboxItem('item-1')).toBeUndefined();
  });
});
