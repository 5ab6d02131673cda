import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.fernpay.app';
const BRAND_COLOR = '#033921';
const RELEASE_VARIABLES = [
  'EAS_PROJECT_ID',
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_SERVICES_JSON',
];

// Libraries declare these. Two more must stay: the camera needs WRITE_EXTERNAL_STORAGE up to
// Android 9, and expo-screen-capture needs DETECT_SCREEN_CAPTURE at startup from Android 14.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const isDevelopmentBuild = process.env.BUILD_PROFILE === 'development';

function validateReleaseVariables(variables: NodeJS.ProcessEnv): void {
  const missingNames = RELEASE_VARIABLES.filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release build requires ${missingNames.join(', ')}`);
  }
  if (!variables.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https://, got ${variables.EXPO_PUBLIC_API_URL}`,
    );
  }
}

/** The plugin only uploads source maps and symbols, and fails the build if it cannot. */
function getSentryPlugins(): [string, object][] {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  return organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];
}

// EAS CLI also reads this file, before it has fetched the variables. Only the builder has them all.
if (process.env.EAS_BUILD && !isDevelopmentBuild) {
  validateReleaseVariables(process.env);
}

const config: ExpoConfig = {
  name: 'Fernpay',
  slug: 'fernpay',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  scheme: 'fernpay',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopmentBuild } },
  },
  android: {
    package: APPLICATION_ID,
    // Google redirects to the application ID as a scheme. On iOS, Expo registers it by default.
    scheme: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    './plugins/withoutRecentsScreenshot.ts',
    '@react-native-community/datetimepicker',
    ...getSentryPlugins(),
    ['expo-build-properties', { android: { usesCleartextTraffic: isDevelopmentBuild } }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Fernpay uses the camera to photograph your receipts.',
        photosPermission: 'Fernpay attaches the receipt photo that you choose to your expense.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Fernpay uses Face ID to confirm withdrawals and show card details.' },
    ],
    // All text is English, so a phone set to Arabic or Hebrew must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    'expo-web-browser',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
