const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies one folder up, and expo-sqlite runs as WebAssembly in a browser.
config.watchFolders = [resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
