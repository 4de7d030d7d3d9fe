import { randomBytes } from 'node:crypto';
import { convertSnapshot } from '../domain/documents.js';

const IMAGE_ID_BYTE_COUNT = 16;

/**
 * Keeps images in two server-only collections: metadata in `images`, and the encoded bytes under the same id
 * in `imageContents`, so that queries and transactions on the metadata never load them.
 */
export function createImageStore(db) {
  const getReferences = (imageId) => [db.doc(`images/${imageId}`), db.doc(`imageContents/${imageId}`)];
  return {
    /** Returns the new image's id, which is unguessable. */
    async saveImage({ bytes, ...metadata }) {
      const imageId = randomBytes(IMAGE_ID_BYTE_COUNT).toString('hex');
      const [metadataReference, contentReference] = getReferences(imageId);
      await db.batch().create(metadataReference, metadata).create(contentReference, { bytes }).commit();
      return imageId;
    },

    /** Returns the metadata with `bytes`, or null. */
    async getImage(imageId) {
      const [metadata, content] = (await db.getAll(...getReferences(imageId))).map(convertSnapshot);
      return metadata && content && { ...metadata, bytes: content.bytes };
    },

    /** Deletes the image when `writer`, a transaction or a batch, commits. */
    deleteImage(imageId, writer) {
      getReferences(imageId).forEach((reference) => writer.delete(reference));
    },
  };
}
