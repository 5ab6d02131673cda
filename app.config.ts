import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.fernpay.app';
const BRAND_COLOR = '#033921';
const RELEASE_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
];

// Only a development client talks to a server without TLS.
const allowsCleartext = process.env.BUILD_PROFILE === 'development';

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

if (process.env.BUILD_PROFILE === 'release') {
  validateReleaseVariables(process.env);
}

const config: ExpoConfig = {
  name: 'Fernpay',
  slug: 'fernpay',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Google redirects to the application ID as a scheme.
  scheme: ['fernpay', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsCleartext } },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Android issues a push token only with this file, which is an EAS file variable.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@sentry/react-native/expo',
    ['expo-build-properties', { android: { usesCleartextTraffic: allowsCleartext } }],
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
    'expo-localization',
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
