import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '@/testing/fakes';

import { DEVICE_SECRET_KEY, getAuthSession, restoreSession, SESSION_KEY } from './auth.store';

const SESSION = { sessionToken: 'token', userId: 'user-1', isAwaitingInvitation: false };

async function createSignedInStorage() {
  const { secureStorage } = createFakeServices();
  await restoreSession(secureStorage);
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(SESSION));
  await secureStorage.setItem(DEVICE_SECRET_KEY, 'secret');
  return secureStorage;
}

it('restores the session after a restart', async () => {
  await restoreSession(await createSignedInStorage());

  expect(getAuthSession()).toEqual(SESSION);
});

it('discards the credentials that the keychain kept across a reinstall', async () => {
  const secureStorage = await createSignedInStorage();
  await AsyncStorage.clear();

  await restoreSession(secureStorage);

  expect(getAuthSession()).toBeNull();
  expect(await secureStorage.getItem(DEVICE_SECRET_KEY)).toBeNull();
});
