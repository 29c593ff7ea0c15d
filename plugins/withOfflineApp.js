const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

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
      const sourceRoot = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      const manifestPaths = DEBUG_BUILD_TYPES.map((buildType) =>
        path.join(sourceRoot, buildType, 'AndroidManifest.xml'),
      );
      for (const manifestPath of manifestPaths.filter(fs.existsSync)) {
        const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.removePermissions(xml, [INTERNET]);
        xml.manifest['uses-permission'].push({
          $: { 'android:name': INTERNET, 'tools:node': 'replace' },
        });
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, xml);
      }
      return mod;
    },
  ]);

module.exports = (config) =>
  withPlugins(config, [withoutPushEntitlement, withInternetInDebugBuilds]);
