const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// One instance serves every test file of a worker.
let canvasKitPromise;

/** React Native's environment, plus the CanvasKit global that Skia's mock needs. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit({});
    this.global.CanvasKit = await canvasKitPromise;
  }
};
