const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the size limit of AsyncStorage's Android database. At the default of 6 MB, writes would
 * start to fail on a plan that promises unlimited projects.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
};
