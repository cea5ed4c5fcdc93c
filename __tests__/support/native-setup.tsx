import { configure } from '@testing-library/react-native';

import { device } from './device';

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

Object.assign(globalThis, globalThis.nodeWeb, {
  async fetch(url, request = {}) {
    if (!device.online) throw new TypeError('Network request failed');
    // Loading the app blocks for so long that the backend drops a kept-alive connection unnoticed.
    const headers = new Headers(request.headers);
    headers.set('Connection', 'close');
    const response = await globalThis.nodeWeb.fetch(url, { ...request, headers });
    if (device.dropResponseOf && response.url.endsWith(device.dropResponseOf)) {
      device.dropResponseOf = null;
      throw new TypeError('Network request failed');
    }
    return response;
  },
  // A phone has one, and the SDK will not start without. The app never opens it.
  WebSocket: class {},
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => jest.requireActual('./device').device.onNetwork(listener),
}));
// LegendList draws nothing until it has been measured, which only a device does.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));
// These open the system's own screens.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
