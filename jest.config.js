const ES_MODULE_PACKAGES = [
  '@expo',
  '@open-draft',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'rettime',
  'standard-navigation',
  'until-async',
];

// Transforming a file that Babel is loading would be a circular dependency.
const BABEL_PATHS = [
  '/babel.config.js',
  '/@react-native/(babel-|codegen)',
  '/react-native-worklets/plugin/',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch,
    clearMocks: true,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/testing/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES.join('|')}))`,
      ...BABEL_PATHS,
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)', '!**/*.android.test.ts?(x)']),
    createProject('android', ['**/*.android.test.ts?(x)']),
    {
      displayName: 'config',
      testMatch: ['<rootDir>/app.config.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/server'],
    },
  ],
};
