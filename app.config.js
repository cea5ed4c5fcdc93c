const { Buffer } = require('node:buffer');

const { description, version } = require('./package.json');

const NAVY = '#000E3D';
const APP_ID = process.env.APP_ID || 'ua.liniya.app';
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER || '1';
const APP_URL = process.env.APP_URL ?? '';
const KEY = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY ?? '';

// Links in mail lead to the site, and open the app where it is installed.
const host = APP_URL.startsWith('https://') ? new URL(APP_URL).hostname : undefined;

const keyClaims = Buffer.from(KEY.split('.')[1] ?? '', 'base64url');
if (KEY.includes('sb_secret_') || keyClaims.includes('service_role')) {
  throw new Error('EXPO_PUBLIC_SUPABASE_ANON_KEY is a secret key. Use the publishable one.');
}

// As React Native and the Expo modules declare them. Apple reads only the app's own manifest reliably.
const PRIVACY_REASONS = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Liniya uses the camera when you take a photo to attach to a request or a chat message.',
    NSPhotoLibraryUsageDescription:
      'Liniya opens your photos when you choose one to attach to a request or a chat message.',
  },
  uk: {
    NSCameraUsageDescription:
      'Liniya використовує камеру, коли ви робите фото для заявки чи повідомлення в чаті.',
    NSPhotoLibraryUsageDescription:
      'Liniya відкриває галерею, коли ви вибираєте фото для заявки чи повідомлення в чаті.',
  },
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Liniya',
  slug: 'liniya',
  scheme: 'liniya',
  description,
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  locales: { en: { ios: PERMISSION_TEXTS.en }, uk: { ios: PERMISSION_TEXTS.uk } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    associatedDomains: host && [`applinks:${host}`],
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    versionCode: Number(BUILD_NUMBER),
    // Expo's template and expo-network ask for these, and the app has no use for them.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'ACCESS_WIFI_STATE'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: host && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host },
      },
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: NAVY },
    ],
    ['expo-localization', { supportedLocales: ['en', 'uk'] }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    'expo-font',
  ],
};
