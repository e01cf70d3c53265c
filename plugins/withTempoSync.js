const { AndroidConfig, withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

const withLocalNetworkText = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSLocalNetworkUsageDescription =
      'Groovebox finds music apps and instruments on your network, to play in time with them.';
    return mod;
  });

// Apple grants this entitlement on request. Signing fails until it has.
const withMulticastEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.networking.multicast'] = true;
    return mod;
  });

const withMulticastPermissions = (config) =>
  AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.INTERNET',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  ]);

module.exports = (config) =>
  withPlugins(config, [withLocalNetworkText, withMulticastEntitlement, withMulticastPermissions]);
