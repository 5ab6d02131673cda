import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeScreenCaptureService } from './screenCapture';

jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));

it('hides the preview on Android 12 by blocking capture under its own key', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

  await nativeScreenCaptureService.hideInAppSwitcher();

  expect(preventScreenCaptureAsync).toHaveBeenCalledWith('appSwitcher');
});

it('leaves screenshots possible on Android 13', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);

  await nativeScreenCaptureService.hideInAppSwitcher();

  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
});
