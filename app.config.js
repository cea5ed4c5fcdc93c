const { description, version } = require('./package.json');

const NAVY = '#000E3D';
const APP_ID = 'ua.liniya.app';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Liniya',
  slug: 'liniya',
  scheme: 'liniya',
  description,
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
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
    'expo-font',
  ],
};
