import { randomBytes } from 'node:crypto';
import { convertSnapshot } from '../domain/documents.js';

const IMAGE_ID_BYTE_COUNT = 16;

/**
 * Keeps images in two server-only collections: metadata in `images`, and the encoded bytes under the same id
 * in `imageContents`, so that queries and transactions on the metadata never load them.
 * A change takes effect when its `writer`, a transaction or a batch, commits.
 */
export function createImageStore(db) {
  const getReferences = (imageId) => [db.doc(`images/${imageId}`), db.doc(`imageContents/${imageId}`)];
  return {
    /** Returns the new image's id, which is unguessable. */
    saveImage({ bytes, ...metadata }, writer) {
      const imageId = randomBytes(IMAGE_ID_BYTE_COUNT).toString('hex');
      const [metadataReference, contentReference] = getReferences(imageId);
      writer.create(metadataReference, metadata).create(contentReference, { bytes });
      return imageId;
    },

    /** Returns the metadata with `bytes`, or null. */
    async getImage(imageId) {
      const [metadata, content] = (await db.getAll(...getReferences(imageId))).map(convertSnapshot);
      return metadata && content && { ...metadata, bytes: content.bytes };
    },

    deleteImage(imageId, writer) {
      getReferences(imageId).forEach((reference) => writer.delete(reference));
    },
  };
}
