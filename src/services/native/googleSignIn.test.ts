import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { nativeGoogleSignInService } from './googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'com.fernpay.app' }));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  exchangeCodeAsync: jest.fn().mockResolvedValue({ idToken: 'id-token' }),
  Prompt: { SelectAccount: 'select_account' },
}));

process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';

function mockAuthorization(result) {
  AuthRequest.mockImplementation(() => ({
    codeVerifier: 'verifier',
    promptAsync: async () => result,
  }));
}

it('exchanges the authorization code with its PKCE verifier for the ID token', async () => {
  mockAuthorization({ type: 'success', params: { code: 'code-1' } });

  expect(await nativeGoogleSignInService.requestIdToken()).toBe('id-token');
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: 'ios-client',
    code: 'code-1',
    redirectUri: 'com.fernpay.app:/oauthredirect',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([{ type: 'cancel' }, { type: 'error', params: { error: 'access_denied' } }])(
  'resolves to null for %j',
  async (result) => {
    mockAuthorization(result);

    expect(await nativeGoogleSignInService.requestIdToken()).toBeNull();
  },
);

it('rejects when Google reports another error', async () => {
  mockAuthorization({ type: 'error', params: {}, error: { code: 'state_mismatch' } });

  await expect(nativeGoogleSignInService.requestIdToken()).rejects.toThrow('state_mismatch');
});
