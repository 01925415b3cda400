const TEST_PATTERN = '**/__tests__/*.test.ts?(x)';

/** Their tests need no platform, so they run once and skip the React Native setup. */
const PLATFORM_INDEPENDENT_DIRECTORIES = ['src/domain', 'src/store', 'dev', 'plugins'];

/** Name prefixes of the packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'i18next',
  'immer',
  'p-limit',
  'react-error-boundary',
  'react-i18next',
  'react-native',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|dist|ios)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    // These are part of the transformer itself.
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/testing/jest/PlatformEnvironment.js',
    testMatch: [TEST_PATTERN],
    testPathIgnorePatterns: PLATFORM_INDEPENDENT_DIRECTORIES.map((path) => `<rootDir>/${path}/`),
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/testing/jest/failOnConsole.ts',
      '<rootDir>/testing/jest/mockNativeModules.ts',
    ],
  };
}

module.exports = {
  // The first screen test of a run also pays for transforming React Native.
  testTimeout: 30_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      testMatch: PLATFORM_INDEPENDENT_DIRECTORIES.map(
        (path) => `<rootDir>/${path}/${TEST_PATTERN}`,
      ),
      setupFilesAfterEnv: ['<rootDir>/testing/jest/failOnConsole.ts'],
    },
  ],
};
