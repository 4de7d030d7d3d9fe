import { addHours } from 'date-fns/addHours';
import { createImageUrl } from '../domain/images.js';
import { UPLOAD_RETENTION_HOURS } from '../domain/verification.js';

/** Stores a result of `processImage` and returns its URL. Unless it is put to use, it expires. */
export async function saveUpload({ db, imageStore, getNow }, image, { ownerId, purpose }) {
  const batch = db.batch();
  const retainUntil = addHours(getNow(), UPLOAD_RETENTION_HOURS);
  const imageId = imageStore.saveImage({ ...image, ownerId, purpose, retainUntil }, batch);
  await batch.commit();
  return createImageUrl(purpose, imageId);
}
