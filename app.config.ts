import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.marzano';
const BACKGROUND_COLOR = '#F4F4F5';
const ACCENT_COLOR = '#C2351D';

const config: ExpoConfig = {
  name: 'Marzano',
  slug: 'marzano',
  scheme: 'marzano',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // Lets a timer's notification through Focus modes.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFF3E7',
    },
    // Declared by the project template or a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // First, because the changes of config plugins are applied in reverse order.
    './plugins/withoutRemotePush',
    './plugins/withExactAlarms',
    './plugins/withAccentColor',
    'expo-router',
    // The text is English, and a mirrored layout would not mirror the charts under their labels.
    ['expo-localization', { supportsRTL: false }],
    'react-native-quick-crypto',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        sounds: ['./assets/chime.wav'],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-widgets',
      { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: `group.${APPLICATION_ID}` },
    ],
  ],
};

// A function, because the Expo CLI loads this module before it reads `.env`.
export default function getConfig(): ExpoConfig {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && serverUrl && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, not ${serverUrl}`);
  }
  return config;
}
