const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android, less than 10,000 Korean records take. */
module.exports = config =>
  withGradleProperties(config, mod => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '1024',
    );
    return mod;
  });
