const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../assets'));
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
