const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const AAUDIO_API_LEVEL = '26';

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'android.minSdkVersion', AAUDIO_API_LEVEL);
    return mod;
  });
