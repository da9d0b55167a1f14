const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Applies the backup rules in android-resources/xml: one file for Android 12 and later, one for earlier. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    return modConfig;
  });
};
