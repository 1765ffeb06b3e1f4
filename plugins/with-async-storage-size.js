const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets AsyncStorage's limit on Android. The default, 6 MB, is less than a large circle's cache. */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return gradleConfig;
  });
};
