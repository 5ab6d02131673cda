import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';

import type {
  DeviceAuthenticationResult,
  DeviceAuthenticationService,
} from '@/services/deviceAuthentication';

const RESULT_BY_ERROR: Partial<Record<LocalAuthenticationError, DeviceAuthenticationResult>> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  not_enrolled: 'noPasscode',
  passcode_not_set: 'noPasscode',
};

export const nativeDeviceAuthenticationService: DeviceAuthenticationService = {
  async authenticate(prompt) {
    const result = await authenticateAsync({ promptMessage: prompt, disableDeviceFallback: false });
    return result.success ? 'confirmed' : (RESULT_BY_ERROR[result.error] ?? 'failed');
  },
};
