/** Metro's settings, shared by the phone entry and the dev entry. */
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // A module runs at its first use, so that the first screen waits only for its own code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // expo-sqlite is WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.cjs'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
