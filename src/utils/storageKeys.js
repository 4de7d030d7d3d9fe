// Every key that holds a user's data starts with this prefix; sign-out removes them.
const USER_KEY_PREFIX = 'user:';

export const getUserStorageKey = (userId, name) => `${USER_KEY_PREFIX}${userId}:${name}`;

export const isUserStorageKey = (key) => key.startsWith(USER_KEY_PREFIX);
