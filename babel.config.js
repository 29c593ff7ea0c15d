module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Keeps the Paper parts that the app does not use out of release bundles.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
