import { createContext, useContext } from 'react';

export const CurrentUserContext = createContext(null);

/** Returns the live users document. It exists on every screen except Sign-in and Welcome. */
export const useCurrentUser = () => useContext(CurrentUserContext);
