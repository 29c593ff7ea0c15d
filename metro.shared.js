const { getDefaultConfig } = require('expo/metro-config');

// Paper requires this 1.3 MB font as an optional dependency. No Paper part in use draws an icon.
const FULL_ICON_SET = /@expo.vector-icons.MaterialCommunityIcons\.js$/;

/** Expo's defaults with inline requires, so that a module is loaded when it is first used. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  config.resolver.blockList = [config.resolver.blockList, FULL_ICON_SET].flat();
  return config;
};
