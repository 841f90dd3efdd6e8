module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper's barrel, so that a release bundles only the components it uses.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
