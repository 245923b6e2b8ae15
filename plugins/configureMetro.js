/**
 * toastify-react-native requires ten icon families as optional dependencies, with their fonts and glyph maps. The app
 * draws its own toasts with Ionicons, so the other families are left out.
 */
const UNUSED_ICON_FAMILIES = /(@expo[\\/]|react-native-)vector-icons[\\/](?!Ionicons)[A-Z]\w+\.js$/;

/** react-native-calendars requires Moment as an optional dependency of its agenda, which the app does not use. */
const MOMENT = /node_modules[\\/]moment[\\/]/;

/** Applies the settings that the production and dev entry points share. */
module.exports = function configureMetro(config) {
  const getDefaultTransformOptions = config.transformer.getTransformOptions;
  // Evaluates each module on first use, so that a cold start runs only what the first screen needs.
  config.transformer.getTransformOptions = async (...parameters) => {
    const options = await getDefaultTransformOptions(...parameters);
    return { ...options, transform: { ...options.transform, inlineRequires: true } };
  };
  // Metro's cache is shared by every checkout on a machine, but a compiled DOM component holds its absolute path.
  config.cacheVersion = config.projectRoot;
  config.resolver.sourceExts.push('sql');
  config.resolver.blockList.push(UNUSED_ICON_FAMILIES, MOMENT);
  return config;
};
