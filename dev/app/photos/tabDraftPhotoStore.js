const KEY_PREFIX = 'draftPhotos/';

const getKey = (draftId, photoName) => `${KEY_PREFIX}${draftId}/${photoName}`;

/** The DraftPhotoStore on sessionStorage, because expo-file-system does not run in a browser. */
export const tabDraftPhotoStore = {
  savePhoto: async (draftId, photoName, dataUri) =>
    sessionStorage.setItem(getKey(draftId, photoName), dataUri),
  loadPhoto: async (draftId, photoName) => sessionStorage.getItem(getKey(draftId, photoName)),
  deletePhotos: async ({ keptDraftId } = {}) =>
    Object.keys(sessionStorage)
      .filter((key) => key.startsWith(KEY_PREFIX) && !key.startsWith(getKey(keptDraftId, '')))
      .forEach((key) => sessionStorage.removeItem(key)),
};
