/**
 * Whatever keeps a walk from being recorded or shared.
 * @typedef {Exclude<import('../platform/location.js').LocationAccess, 'granted'>
 *   | 'notifications_off' | 'interrupted' | 'weak_gps' | 'storage_full'} TrackingProblem
 */

const PERMISSION_MISSING = {
  cause: 'permission_revoked',
  title: 'Location permission is off',
  body: 'The route isn’t being recorded. Allow location to resume.',
};

/** For each TrackingProblem, the walker's wording and the outage `cause` that the owner is told, if any. */
export const TRACKING_PROBLEMS = {
  undetermined: PERMISSION_MISSING,
  denied: PERMISSION_MISSING,
  blocked: PERMISSION_MISSING,
  background_denied: { ...PERMISSION_MISSING, title: 'Background location is off' },
  approximate: { ...PERMISSION_MISSING, title: 'Precise location is off' },
  services_off: {
    cause: 'location_off',
    title: 'Location is turned off',
    body: 'The route isn’t being recorded. Turn on location to resume.',
  },
  notifications_off: {
    cause: 'tracking_interrupted',
    title: 'Notifications are off',
    body: 'We only share your location while a notification says so. Turn them on to resume.',
  },
  interrupted: {
    cause: 'tracking_interrupted',
    title: 'Your walk isn’t being recorded',
    body: 'Tracking was interrupted. Tap to resume',
  },
  weak_gps: {
    cause: 'weak_gps',
    title: 'No GPS signal',
    body: 'Recording continues as soon as your phone finds its position.',
  },
  storage_full: {
    cause: null,
    title: 'Your phone’s storage is full',
    body: 'The owner’s map can’t update. Free up some space, and don’t close Amblepaw.',
  },
};
