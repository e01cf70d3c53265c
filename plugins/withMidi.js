const { withInfoPlist } = require('expo/config-plugins');

// Android's permissions and virtual device are in the module's own manifest.
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSBluetoothAlwaysUsageDescription =
      'Groovebox connects to Bluetooth MIDI keyboards and controllers.';
    // Core MIDI refuses virtual ports to an app that cannot play in the background.
    mod.modResults.UIBackgroundModes = [...new Set([...(mod.modResults.UIBackgroundModes ?? []), 'audio'])];
    return mod;
  });
