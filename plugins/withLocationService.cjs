const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  // expo-location requires it for a task that does not use expo-location's own service.
  'ACCESS_BACKGROUND_LOCATION',
  // React Native's HeadlessJsTaskService holds a wake lock.
  'WAKE_LOCK',
  // expo-task-manager schedules persisted jobs.
  'RECEIVE_BOOT_COMPLETED',
].map((name) => `android.permission.${name}`);

function declareService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
  const attributes = {
    'android:name': SERVICE_NAME,
    'android:foregroundServiceType': 'location',
    'android:exported': 'false',
  };
  application.service = [...otherServices, { $: attributes }];
  return config;
}

/** Declares the service of react-native-background-actions, which has no config plugin, as a location service. */
module.exports = function withLocationService(config) {
  return withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), declareService);
};
