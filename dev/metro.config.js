const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const configureMetro = require('../plugins/configureMetro');

const config = configureMetro(getDefaultConfig(__dirname));
// Expo watches only the workspaces, and the app's source is in the repository root.
config.watchFolders.push(...['src', 'modules'].map((directory) => path.join(__dirname, '..', directory)));
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
