import { getDocument } from '../middleware/documents.js';

/** Keeps encoded images in the server-only `images` collection. */
export function createImageStore(db) {
  const images = db.collection('images');
  return {
    saveImage: (imageId, image) => images.doc(imageId).set(image),
    getImage: (imageId) => getDocument(images.doc(imageId)),
    deleteImage: (imageId) => images.doc(imageId).delete(),
  };
}
