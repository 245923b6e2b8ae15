const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With Expo's default `singleTask`, opening the app from the launcher finishes every activity above the main one.
 * That cancels a Play purchase while the user approves its payment in a banking app.
 */
module.exports = function withSingleTopLaunchMode(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:launchMode'] = 'singleTop';
    return manifestConfig;
  });
};
