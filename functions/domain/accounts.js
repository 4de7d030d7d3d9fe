/** Replaces a deleted user's name on the bookings and reviews that remain. */
export const DELETED_USER_NAME = 'Deleted user';

export const DELETION_TIMEOUT_SECONDS = 300;

/** `user` is a users document, or null if there is none. */
export const isActiveUser = (user) => Boolean(user) && !user.deletionStartedAt;

export const INITIAL_USER_FIELDS = {
  isProvider: false,
  isVerifier: false,
  notificationsEnabled: true,
  pushToken: null,
  pickupDetails: null,
  homeDetails: null,
};
