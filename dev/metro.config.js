const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// In the browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: require.resolve('../src/global.css'),
  configPath: require.resolve('../tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
