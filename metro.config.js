const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Release builds inline the build settings into cached modules, and in CI Expo does not reset that cache.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

module.exports = config;
