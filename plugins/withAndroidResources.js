/* global __dirname */
const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies android-resources/ into the generated project's resources. */
module.exports = function withAndroidResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const destination = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      await cp(path.join(__dirname, 'android-resources'), destination, { recursive: true });
      return modConfig;
    },
  ]);
};
