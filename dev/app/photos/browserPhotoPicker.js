import { createPhotoPicker } from '../../../src/platform/photoPicker.js';

// expo-file-system does not run in a browser, where a picked file is a blob URL.
const openBlob = (uri) => ({
  bytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  delete: () => URL.revokeObjectURL(uri),
});

export const browserPhotoPicker = createPhotoPicker(openBlob);
