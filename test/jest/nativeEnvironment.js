const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const TimeZoneEnvironment = require('./environment');

let canvasKit;

/** Adds React Native's export conditions and the CanvasKit global that Skia's mock draws with. */
module.exports = class NativeEnvironment extends TimeZoneEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    canvasKit ??= await initializeCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
