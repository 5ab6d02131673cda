import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';

import { nativeScreenCaptureService } from './screenCapture';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it('prevents capture through the Expo module', async () => {
  await nativeScreenCaptureService.preventCapture();

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

it('allows capture through the Expo module', async () => {
  await nativeScreenCaptureService.allowCapture();

  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

it('blurs the app switcher preview at full intensity', async () => {
  await nativeScreenCaptureService.hideInAppSwitcher();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});
