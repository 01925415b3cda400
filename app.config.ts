import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.riffle.photos';
/** Raise for every store upload. */
const BUILD_NUMBER = 1;
const LANGUAGES = ['en', 'ru', 'de', 'es', 'fr'];
const ANDROID_11_API_LEVEL = 30;

/** The required-reason APIs that React Native and the linked libraries declare. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Riffle',
  slug: 'riffle',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Keeps the back event on the path that reaches BackHandler and Modal on every Android version.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: [
      // Writes and deletions go through MediaStore prompts.
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Haptics go through View.performHapticFeedback.
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    // Below Android 11, deletion has no confirmation and favourites cannot be stored.
    ['expo-build-properties', { android: { minSdkVersion: ANDROID_11_API_LEVEL } }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-media-library',
      {
        photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
        savePhotosPermission: false,
        granularPermissions: ['photo', 'video'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#F6F7FB',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0B0B10' },
      },
    ],
    ['./plugins/withAndroidAccentColor', { light: '#6D28D9', dark: '#A78BFA' }],
    './plugins/withAndroidBackupDisabled',
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 128 }],
    [
      './plugins/withReleaseBlockedPermissions',
      {
        permissions: [
          'android.permission.INTERNET',
          'android.permission.ACCESS_NETWORK_STATE',
          'android.permission.SYSTEM_ALERT_WINDOW',
          'android.permission.WAKE_LOCK',
        ],
      },
    ],
  ],
};

export default config;
