import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { dependencies } from './package.json';

const SETTINGS = {
  APP_ID: 'ua.operator.business',
  APP_BUILD_NUMBER: '42',
  APP_URL: 'https://business.operator.example',
};

/** The config as Expo's plugins leave it, with the native files that it would write. */
function introspect(settings) {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...settings },
    stdio: 'pipe',
  });
  return JSON.parse(json);
}

const config = introspect(SETTINGS);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test("both apps take the operator's identifier, build number and site", () => {
  expect(config.ios).toMatchObject({ bundleIdentifier: SETTINGS.APP_ID, buildNumber: '42' });
  expect(config.android).toMatchObject({ package: SETTINGS.APP_ID, versionCode: 42 });
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:business.operator.example'],
  });
  expect(manifest.application[0].activity[0]['intent-filter'].at(-1)).toMatchObject({
    $: { 'android:autoVerify': 'true' },
    data: [{ $: { 'android:scheme': 'https', 'android:host': 'business.operator.example' } }],
  });
});

test('Android asks only for the network, the camera and, up to Android 12, photos', () => {
  const ofLibraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  const asked = new Set(ofLibraries);
  for (const { $ } of manifest['uses-permission']) {
    asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  }
  expect([...asked].map((name) => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the camera and photos, and says why in both languages', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  for (const key of asked) {
    expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key]);
    expect(config.locales.uk.ios[key]).toMatch(/\p{Script=Cyrillic}/u);
  }
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the icon is 1024 pixels square and opaque, as the App Store demands', () => {
  const { width, height, alpha } = PNG.sync.read(readFileSync(config.icon));
  expect([width, height, alpha]).toEqual([1024, 1024, false]);
});

test.each(['sb_secret_0123456789', `e30.${btoa('{"role":"service_role"}')}.e30`])(
  'nothing is built with the key %s',
  (key) => {
    jest.replaceProperty(process, 'env', { EXPO_PUBLIC_SUPABASE_ANON_KEY: key });
    expect(() => jest.isolateModules(() => jest.requireActual('./app.config.js'))).toThrow(
      'is a secret key',
    );
  },
);
