const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.js inlines the address, so cached modules depend on it.
  cacheVersion: process.env.KARATLINE_API_URL ?? 'development',
  resolver: {
    // Tens of thousands of files that are not part of the app.
    blockList: [/\/server\/\.venv\//, /\/\.data\//],
  },
});
