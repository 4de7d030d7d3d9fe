const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

function removeBackgroundFetch(config) {
  config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter(
    (mode) => mode !== 'fetch',
  );
  return config;
}

function removeRemotePush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** Removes the iOS capabilities that the plugins of expo-task-manager and expo-notifications always add. */
module.exports = function withoutUnusedCapabilities(config) {
  return withEntitlementsPlist(withInfoPlist(config, removeBackgroundFetch), removeRemotePush);
};
