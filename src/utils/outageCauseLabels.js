export const OUTAGE_CAUSE_LABELS = {
  weak_gps: { current: 'GPS is weak', past: 'GPS was weak' },
  location_off: { current: 'Location is turned off', past: 'Location was turned off' },
  permission_revoked: { current: 'Location access is off', past: 'Location access was off' },
  tracking_interrupted: { current: 'Tracking was interrupted', past: 'Tracking was interrupted' },
};
