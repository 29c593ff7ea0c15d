const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Android 15 wraps text by glyph bounds, while React Native measures it by advance width. The
 * difference can move the last word of a Thai label onto a line that is clipped.
 */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return mod;
  });
