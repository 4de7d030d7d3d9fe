/** The AsyncStorage methods that the app uses, on sessionStorage, so that each tab is its own device. */
export const tabStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
  multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};
