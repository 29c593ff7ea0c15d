const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** The default of 6 MB holds neither six full collections nor the copies of damaged ones. */
const DATABASE_SIZE_LIMIT_MB = '64';

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_LIMIT_MB,
    );
    return mod;
  });
