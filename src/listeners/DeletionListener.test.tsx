import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import moment from 'moment';

import { saveOutboxItem } from '@/store/outbox.store';
import { buildSession } from '@/testing/fixtures/activity';
import { buildExpenseItem } from '@/testing/fixtures/expenses';
import { buildDeletionOverview } from '@/testing/fixtures/privacy';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

it.each([
  { daysUntilDue: -1, expectedDraftCount: 0 },
  { daysUntilDue: 1, expectedDraftCount: 1 },
])(
  'keeps $expectedDraftCount drafts after a 401 when deletion is due in $daysUntilDue days',
  async ({ daysUntilDue, expectedDraftCount }) => {
    const draft = buildExpenseItem({ status: 'draft' });
    const dueAt = moment().add(daysUntilDue, 'days').toISOString();
    await saveOutboxItem(draft);
    mockEndpoint('get', '/session', buildSession({ deletionStatus: 'requested' }));
    mockEndpoint(
      'get',
      '/me/deletion',
      buildDeletionOverview({ deletionStatus: 'requested', dueAt }),
    );
    mockRefusal('delete', '/me/deletion', { code: 'invalid_session' }, 401);
    await renderApp({ link: 'settings' });
    // The row shows its status once the session, which the listener reads, has loaded.
    await pressButton(/Requested/);

    await pressButton('Cancel request');

    await screen.findByText('Continue with Google');
    const storageKeys = await AsyncStorage.getAllKeys();
    expect(storageKeys.filter((key) => key.endsWith(draft.id))).toHaveLength(expectedDraftCount);
  },
);
