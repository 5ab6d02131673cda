import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import type { GoogleSignInService } from '@/services/googleSignIn';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

function getGoogleClientId(): string | undefined {
  return Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
}

async function requestIdToken(): Promise<string | null> {
  const clientId = getGoogleClientId();
  if (!clientId) {
    throw new Error(`No Google client ID is configured for platform ${Platform.OS}`);
  }
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    usePKCE: true,
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed with code ${result.error?.code}`);
  }
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
    return null;
  }

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) {
    throw new Error('The token response from Google has no id_token');
  }
  return idToken;
}

export const nativeGoogleSignInService: GoogleSignInService = { requestIdToken };
