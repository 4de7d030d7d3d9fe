/** Replaces a deleted user's name on the bookings and reviews that remain. */
export const DELETED_USER_NAME = 'Deleted user';

/** `user` is a users document, or null if there is none. */
export const isActiveUser = (user) => Boolean(user) && !user.deletionStartedAt;
