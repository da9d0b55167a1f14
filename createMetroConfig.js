/* global __dirname */
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Directories that hold no app code and change while Metro runs. */
const IGNORED_DIRECTORIES = ['server', 'dev/.data', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

/** Creates the Metro configuration of the production entry or of the dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    IGNORED_DIRECTORIES.map(createDirectoryPattern),
  ].flat();
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // NativeWind's default on a phone is 14, which would shrink every spacing class by an eighth.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
