import { setItemAsync } from 'expo-secure-store';

import { nativeSecureStorageService } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

it('stores an item so that a backup cannot move it to another phone', async () => {
  await nativeSecureStorageService.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
