/** Every key that holds a user's data starts with this prefix; sign-out removes them. */
export const getUserKeyPrefix = (userId) => `user:${userId}:`;

export const getUserStorageKey = (userId, name) => `${getUserKeyPrefix(userId)}${name}`;
