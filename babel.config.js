module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Bundles the migration files as strings, as the Drizzle documentation for Expo describes.
    plugins: [['inline-import', { extensions: ['.sql'] }], require.resolve('./plugins/inlinePdfjsData')],
  };
};
