const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
// Android's default is 6 MB. Six full collections take 9 MB, and kept text needs room beside them.
const STORE_SIZE_MB = '64';

/** expo-notifications always adds it. Mods run in reverse, so list this plugin before that one. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** app.json blocks INTERNET in every build, but a debug build must reach Metro. */
const withInternetInDebugBuilds = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      const files = DEBUG_BUILD_TYPES.map((type) =>
        path.join(sources, type, 'AndroidManifest.xml'),
      );
      for (const file of files.filter(fs.existsSync)) {
        const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        AndroidConfig.Permissions.removePermissions(xml, [INTERNET]);
        xml.manifest['uses-permission'].push({
          $: { 'android:name': INTERNET, 'tools:node': 'replace' },
        });
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, xml);
      }
      return mod;
    },
  ]);

const withRoomyStore = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      STORE_SIZE_MB,
    );
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withoutPushEntitlement, withInternetInDebugBuilds, withRoomyStore]);
