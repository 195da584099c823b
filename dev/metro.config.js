const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const SOURCE_DIRECTORIES = ['app', 'assets', 'components', 'src'];

const config = getDefaultConfig(__dirname);

// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(...SOURCE_DIRECTORIES.map((name) => path.resolve(__dirname, '..', name)));

module.exports = config;
