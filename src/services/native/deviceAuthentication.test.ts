import { authenticateAsync } from 'expo-local-authentication';

import { nativeDeviceAuthenticationService } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

it.each([
  [{ success: true }, 'confirmed'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'passcode_not_set' }, 'noPasscode'],
  [{ success: false, error: 'not_enrolled' }, 'noPasscode'],
  [{ success: false, error: 'lockout' }, 'failed'],
])('maps %j to %s', async (nativeResult, expected) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await nativeDeviceAuthenticationService.authenticate('Confirm')).toBe(expected);
});

it('allows the passcode in place of biometrics', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await nativeDeviceAuthenticationService.authenticate('Confirm');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Confirm',
    disableDeviceFallback: false,
  });
});
