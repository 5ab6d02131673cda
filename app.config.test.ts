import { execSync } from 'node:child_process';

const RELEASE_VARIABLES = {
  EAS_BUILD: 'true',
  EAS_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client-id',
  GOOGLE_SERVICES_JSON: '/build/google-services.json',
};

/** Runs the config plugins, and returns the native files that they would write. */
function introspectConfig(variables) {
  const output = execSync('npx expo config --type introspect --json', {
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

function listPermissions(manifest, { isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('a release build', () => {
  let config, infoPlist, manifest;
  beforeAll(() => {
    ({ config, infoPlist, manifest } = introspectConfig(RELEASE_VARIABLES));
  });

  it('requires TLS on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it('requires TLS on Android', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  it('is excluded from Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it.each(['Camera', 'FaceID', 'PhotoLibrary'])('has its own NS%sUsageDescription', (name) => {
    expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/^Fernpay /);
  });

  it('does not declare the microphone on iOS', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('declares only the expected Android permissions', () => {
    expect(listPermissions(manifest, { isBlocked: false })).toEqual([
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the unused Android permissions of its libraries', () => {
    expect(listPermissions(manifest, { isBlocked: true })).toEqual([
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('registers only the deep link and OAuth schemes on iOS', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes).toEqual(['fernpay', 'com.fernpay.app']);
  });

  it('registers only the deep link and OAuth schemes on Android', () => {
    const schemes = manifest.application[0].activity[0]['intent-filter']
      .flatMap((intentFilter) => intentFilter.data ?? [])
      .map(({ $ }) => $['android:scheme']);

    expect(schemes).toEqual(['fernpay', 'com.fernpay.app']);
  });

  it('takes the Firebase file from GOOGLE_SERVICES_JSON', () => {
    expect(config.android.googleServicesFile).toBe('/build/google-services.json');
  });

  it('has no Sentry upload step without a Sentry project', () => {
    expect(config.plugins.flat()).not.toContain('@sentry/react-native/expo');
  });

  it('refuses an EXPO_PUBLIC_API_URL without HTTPS', () => {
    const variables = { ...RELEASE_VARIABLES, EXPO_PUBLIC_API_URL: 'http://api.example.com' };

    expect(() => introspectConfig(variables)).toThrow('https://, got http://api.example.com');
  });

  it('names a missing variable', () => {
    const variables = { ...RELEASE_VARIABLES, GOOGLE_SERVICES_JSON: '' };

    expect(() => introspectConfig(variables)).toThrow('requires GOOGLE_SERVICES_JSON');
  });
});

describe('a development build with a Sentry project', () => {
  let config, infoPlist;
  beforeAll(() => {
    ({ config, infoPlist } = introspectConfig({
      EAS_BUILD: 'true',
      BUILD_PROFILE: 'development',
      SENTRY_ORG: 'fernpay',
      SENTRY_PROJECT: 'app',
    }));
  });

  it('allows a server without TLS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('registers the scheme of the QR code', () => {
    expect(infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: ['exp+fernpay'] });
  });

  it('has the Sentry upload step', () => {
    expect(config.plugins.flat()).toContain('@sentry/react-native/expo');
  });
});
