const { description, version } = require('./package.json');

const NAVY = '#000E3D';
const APP_ID = 'ua.liniya.app';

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
  userInterfaceStyle: 'light',
  locales: { en: { ios: PERMISSION_TEXTS.en }, uk: { ios: PERMISSION_TEXTS.uk } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Expo's template asks for these, and the app has no use for them.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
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
