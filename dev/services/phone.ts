import { isDevice } from 'expo-device';

import type { Services } from '@/services';
import { nativeServices } from '@/services/native';
import { getGoogleClientId } from '@/services/native/googleSignIn';

import { promptDeviceAuthenticationService } from './deviceAuthentication';
import { testLoginService } from './googleSignIn';
import { browserPushService } from './push';

/** The real capabilities, except Google without a client ID and biometrics in a simulator. */
export const phoneServices: Services = {
  ...nativeServices,
  // The development server sends no push, so Expo is not asked for a token.
  push: { ...nativeServices.push, getToken: browserPushService.getToken },
  ...(!getGoogleClientId() && { googleSignIn: testLoginService }),
  ...(!isDevice && { deviceAuthentication: promptDeviceAuthenticationService }),
};
