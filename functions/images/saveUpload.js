import { addHours } from 'date-fns/addHours';
import { createImageUrl } from '../domain/images.js';
import { UPLOAD_RETENTION_HOURS } from '../domain/verification.js';

/** Stores a result of `processImage` and returns its URL. Unless it is put to use, it expires. */
export async function saveUpload(context, { ownerId, purpose, bytes, qualityFlags, fingerprint }) {
  const createdAt = context.getNow();
  const imageId = await context.imageStore.saveImage({
    ownerId,
    purpose,
    bytes,
    qualityFlags,
    fingerprint,
    createdAt,
    retainUntil: addHours(createdAt, UPLOAD_RETENTION_HOURS),
  });
  return createImageUrl(purpose, imageId);
}
