import { requireSetting } from '../../functions/domain/settings.js';

/** Reads the production settings. Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions. */
export function readSettings() {
  const projectId = requireSetting(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  );
  return {
    firebase: {
      projectId,
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    functionsUrl: requireSetting('EXPO_PUBLIC_FUNCTIONS_URL', process.env.EXPO_PUBLIC_FUNCTIONS_URL),
    googleWebClientId: requireSetting(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    ),
    googleIosClientId: requireSetting(
      'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
      process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    ),
    stripePublishableKey: requireSetting(
      'EXPO_PUBLIC_STRIPE_PUBLISHABLE_KEY',
      process.env.EXPO_PUBLIC_STRIPE_PUBLISHABLE_KEY,
    ),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
    currency: process.env.EXPO_PUBLIC_CURRENCY || 'USD',
  };
}
