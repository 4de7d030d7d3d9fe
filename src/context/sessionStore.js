import { create } from 'zustand';

/**
 * `authUser` is `{ id, displayName }`, null when signed out and undefined until Auth has restored it.
 * `activeRole` is 'owner', 'provider', 'verifier' or null for the default; it selects the tabs and grants nothing.
 */
export const useSessionStore = create(() => ({ authUser: undefined, activeRole: null }));
