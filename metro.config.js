const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel converts ES modules, as in React Native's own configuration and in Jest. Expo's converter
// adds 185 KB of bytecode and is needed only for tree shaking, which breaks Reanimated's start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
