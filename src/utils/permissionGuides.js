const LOCATION_GUIDE = {
  title: 'Allow location',
  reason: 'The owner follows the walk on a map, so it can’t be tracked without your location.',
  android: ['Tap Permissions, then Location.', 'Choose “Allow all the time”.'],
  ios: ['Tap Location.', 'Choose “Always” or “While Using the App”.'],
};

// Each platform's steps begin on the page that Open Settings opens.
const GUIDES = {
  undetermined: LOCATION_GUIDE,
  denied: LOCATION_GUIDE,
  blocked: {
    ...LOCATION_GUIDE,
    title: 'Location is blocked',
    reason: 'Your phone won’t let Amblepaw ask for your location again. You can allow it in Settings.',
  },
  background_denied: {
    ...LOCATION_GUIDE,
    title: 'Allow location all the time',
    reason: 'This keeps the route going while your screen is off. Amblepaw only uses it during a walk.',
  },
  approximate: {
    title: 'Turn on precise location',
    reason: 'An approximate location can be many blocks off, which is too rough to draw a route.',
    android: ['Tap Permissions, then Location.', 'Turn on “Use precise location”.'],
    ios: ['Tap Location.', 'Turn on “Precise Location”.'],
  },
  services_off: {
    title: 'Turn on location',
    reason: 'Location is turned off for your whole phone.',
    android: ['Turn on “Use location”.'],
    ios: ['Go back to the main list and tap Privacy & Security.', 'Tap Location Services and turn it on.'],
  },
  notifications_off: {
    title: 'Turn on notifications',
    reason: 'Amblepaw only shares your location while a notification tells you so.',
    android: ['Turn on “All Amblepaw notifications” and every category under it.'],
    ios: ['Tap Notifications.', 'Turn on “Allow Notifications”.'],
  },
};

export const hasPermissionGuide = (problem) => Object.hasOwn(GUIDES, problem);

/** Returns `{ title, reason, steps }` for a tracking `problem` that the system settings correct. */
export function getPermissionGuide(problem, platformName) {
  const { title, reason, android, ios } = GUIDES[problem];
  const steps = ['Tap Open Settings.', ...(platformName === 'ios' ? ios : android), 'Come back to Amblepaw.'];
  return { title, reason, steps };
}
