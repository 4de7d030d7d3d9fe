import { createContext, useContext } from 'react';

/**
 * What an entry point hands to App. Each adapter in platform/ describes its own interface.
 * @typedef {object} Services
 * @property {import('../api/backend.js').Backend} backend
 * @property {{ currency: string }} config
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} storage
 * @property {import('../platform/connectivity.js').Connectivity} connectivity
 * @property {import('../platform/googleSignIn.js').GoogleSignIn} googleSignIn
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
