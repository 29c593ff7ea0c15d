const { withAppBuildGradle } = require('expo/config-plugins');

/** The path is relative to android/app. */
const APPLY_STATEMENT = "apply from: '../../plugins/releaseSigning.gradle'";

/** The statement goes last, so that it overrides the signing config of Expo's template. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY_STATEMENT)) {
      mod.modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return mod;
  });
