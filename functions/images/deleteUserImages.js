import { iteratePages } from '../middleware/documents.js';

/** Deletes every image that `userId` uploaded. Repeating it is safe. */
export async function deleteUserImages({ db, imageStore }, userId) {
  for await (const snapshots of iteratePages(db.collection('images').where('ownerId', '==', userId))) {
    const batch = db.batch();
    snapshots.forEach(({ id }) => imageStore.deleteImage(id, batch));
    await batch.commit();
  }
}
