const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build loads SQLite as an asset.
config.resolver.assetExts.push('wasm');
// The app's source is one directory up.
config.watchFolders = [require('node:path').dirname(__dirname)];

module.exports = config;
