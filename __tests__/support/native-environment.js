const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace fetch with a stub. This keeps Node's, for screens to call the backend. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeWeb = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      FormData,
      Blob,
      URL,
      URLSearchParams,
    };
  }
};
