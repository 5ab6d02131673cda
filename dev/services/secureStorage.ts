import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageService } from '@/services/secureStorage';

export const browserSecureStorageService: SecureStorageService = {
  getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
};
