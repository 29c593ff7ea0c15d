const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults with inline requires, so that a module is loaded when it is first used. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
