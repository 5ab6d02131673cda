import type { Services } from '@/services';
import { nativeServices } from '@/services/native';

import { testLoginService } from './googleSignIn';

/** The real capabilities, except that the development server accepts only its test logins. */
export const phoneServices: Services = process.env.EXPO_PUBLIC_API_URL
  ? nativeServices
  : { ...nativeServices, googleSignIn: testLoginService };
