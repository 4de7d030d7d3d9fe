const APPLICATION_ID = 'com.amblepaw.app';
const BRAND_COLOR = '#6A6C51';
const LOCATION_PURPOSE = 'Amblepaw shares your location with the pet’s owner from Start Walk until End Walk';

// Optional here, because a development build for the emulators needs no Google project.
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const googleSignInPlugins = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

export default {
  name: 'Amblepaw',
  slug: 'amblepaw',
  scheme: 'amblepaw',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
      backgroundColor: BRAND_COLOR,
    },
    // A backup would copy the device id, the point queue and the sign-in to another phone.
    allowBackup: false,
    // Declared by the Expo template or by libraries, and not used.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    // Mods run in reverse order, so this one sees the output of all the others.
    './plugins/withoutUnusedCapabilities.cjs',
    './plugins/withLocationService.cjs',
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${LOCATION_PURPOSE}.`,
        locationAlwaysAndWhenInUsePermission: `${LOCATION_PURPOSE}. “Always” keeps the route complete if iOS closes the app during a walk.`,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notificationIcon.png', color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Amblepaw uses the camera for pet photos and for your ID check.',
        photosPermission:
          'Amblepaw uses the photos that you choose for your pets, your profile and your ID check.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splashIcon.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    ['@stripe/stripe-react-native', { enableGooglePay: false }],
    '@rnmapbox/maps',
    ...googleSignInPlugins,
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
};
