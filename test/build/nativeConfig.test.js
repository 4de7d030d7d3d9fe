import { existsSync, readFileSync } from 'node:fs';
import { APP_SCHEME } from '../../functions/domain/links.js';
import { runExpo } from '../support/productionBuild.js';

let config, manifest, application, infoPlist, entitlements;
beforeAll(async () => {
  const { _internal, ...publicConfig } = JSON.parse(
    await runExpo(['config', '--type', 'introspect', '--json']),
  );
  config = publicConfig;
  ({ manifest } = _internal.modResults.android.manifest);
  ({ infoPlist, entitlements } = _internal.modResults.ios);
  [application] = manifest.application;
});

/** Gradle merges these into the app's manifest. */
function readLibraryPermissions() {
  return Object.keys(JSON.parse(readFileSync('package.json')).dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s[^>]*?name="([^"]+)"/g)])
    .map((match) => match[1]);
}

describe('AndroidManifest.xml', () => {
  test('declares the foreground service with the location type', () => {
    expect(application.service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'location',
        'android:exported': 'false',
      },
    ]);
  });

  test('requests exactly the permissions that the app uses', () => {
    const entries = manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set([
      ...readLibraryPermissions(),
      ...entries.map((entry) => entry['android:name']),
    ]);
    for (const entry of entries)
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
      // expo-image-picker requires it for the camera on Android 9 and older.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("has the icon resource and the link scheme of the service's notification", () => {
    expect(application['meta-data'].map(({ $ }) => $['android:resource'])).toContain(
      '@drawable/notification_icon',
    );
    const intentData = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    expect(intentData).toContainEqual({ $: { 'android:scheme': APP_SCHEME } });
  });

  test('excludes app data from backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('Info.plist', () => {
  test('enables background location and no other capability', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
    expect(entitlements).toEqual({});
  });

  test('explains exactly the permissions that the app uses', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('ID check'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('ID check'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('from Start Walk until End Walk'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('from Start Walk until End Walk'),
      // expo-dev-client removes it from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('registers the app scheme and the Google sign-in redirect scheme', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(
      expect.arrayContaining([APP_SCHEME, 'com.googleusercontent.apps.1-ios']),
    );
  });
});

test('every configured image exists', () => {
  const imagePaths = new Set(JSON.stringify(config).match(/\.\/assets\/[^"]+/g));
  expect([...imagePaths].map((path) => existsSync(path))).toEqual([true, true, true, true]);
});
