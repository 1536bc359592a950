import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_IDENTIFIER = 'sa.midmak.app';
const BRAND_COLOR = '#2563EB';

if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Expected the server address, such as https://api.example.com');
}

const config: ExpoConfig = {
  name: 'Midmak',
  slug: 'midmak',
  scheme: 'midmak',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { ar: './locales/ar.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: '1',
    supportsTablet: true,
    googleServicesFile: './GoogleService-Info.plist',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    googleServicesFile: './google-services.json',
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these. The app writes only to its own directories, and its haptics need no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
    // The app sets its own layout direction from the chosen language, whatever the phone's language is.
    ['expo-localization', { supportedLocales: ['ar', 'en'], supportsRTL: false }],
    // Keeps the token, which another phone cannot decrypt, out of Android backups.
    ['expo-secure-store', { faceIDPermission: false }],
    // Firebase's Swift package needs dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    './plugins/withAsyncStorageSize',
    // These fail a prebuild that lacks its `googleServicesFile`. Such a build would crash at launch.
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
  ],
};

export default config;
