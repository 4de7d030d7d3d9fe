import { Directory, File, Paths } from 'expo-file-system';

/**
 * Keeps the photos of an unsent form across a restart. They are too large for AsyncStorage.
 * @typedef {object} DraftPhotoStore
 * @property {(draftId: string, photoName: string, dataUri: string) => Promise<void>} savePhoto
 * @property {(draftId: string, photoName: string) => Promise<string | null>} loadPhoto
 * @property {(options?: { keptDraftId?: string }) => Promise<void>} deletePhotos Deletes the photos of every
 *   draft other than `keptDraftId`.
 */

const FORMAT_VERSION = 1;

// The cache directory is left out of device backups. The system may empty it when storage runs low.
const getRootDirectory = () => new Directory(Paths.cache, 'draftPhotos');

const getPhotoFile = (draftId, photoName) =>
  new File(getRootDirectory(), draftId, `${photoName}.v${FORMAT_VERSION}`);

/** @type {DraftPhotoStore} */
export const draftPhotoStore = {
  async savePhoto(draftId, photoName, dataUri) {
    const file = getPhotoFile(draftId, photoName);
    file.create({ intermediates: true, overwrite: true });
    file.write(dataUri);
  },

  async loadPhoto(draftId, photoName) {
    const file = getPhotoFile(draftId, photoName);
    return file.exists ? file.text() : null;
  },

  async deletePhotos({ keptDraftId } = {}) {
    // expo-image-picker leaves its capture here if the system kills the app while the camera is open.
    const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');
    if (!keptDraftId && pickerDirectory.exists) pickerDirectory.delete();
    const rootDirectory = getRootDirectory();
    if (!rootDirectory.exists) return;
    for (const draftDirectory of rootDirectory.list()) {
      if (draftDirectory.name !== keptDraftId) draftDirectory.delete();
    }
  },
};
