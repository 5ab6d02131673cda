import { isDevice } from 'expo-device';

import type { Services } from '@/services';
import { nativeServices } from '@/services/native';
import { getGoogleClientId } from '@/services/native/googleSignIn';

import { promptDeviceAuthenticationService } from './deviceAuthentication';
import { testLoginService } from './googleSignIn';

/** The real capabilities, except Google without a client ID and biometrics in a simulator. */
export const phoneServices: Services = {
  ...nativeServices,
  ...(!getGoogleClientId() && { googleSignIn: testLoginService }),
  ...(!isDevice && { deviceAuthentication: promptDeviceAuthenticationService }),
};
