import { DomainError } from '../domain/errors.js';
import { createImageUrl, getImageId } from '../domain/images.js';
import { listReusablePhotos, PHOTO_NAMES, SUBMISSION_PHOTOS } from '../domain/verification.js';
import { getDocument } from '../middleware/documents.js';

async function readPhoto(context, transaction, { providerId, input, previous }, photoName) {
  const { urlField, purpose } = SUBMISSION_PHOTOS[photoName];
  const imageId = getImageId(input[urlField]);
  // Each submission owns its identity images, so that they have one retention deadline; a kept one is copied.
  const needsCopy =
    purpose === 'identity' &&
    listReusablePhotos(previous, context.getNow()).includes(photoName) &&
    previous[urlField] === input[urlField];
  const image = await (needsCopy
    ? context.imageStore.getImage(imageId)
    : getDocument(context.db.doc(`images/${imageId}`), transaction));
  const isClaimed = purpose === 'identity' && !needsCopy && image?.retainUntil === null;
  if (image?.ownerId !== providerId || image.purpose !== purpose || isClaimed) {
    throw new DomainError('image-missing', `${urlField} is not an available upload of the caller`, {
      photoName,
    });
  }
  return { photoName, image, needsCopy };
}

/**
 * Takes the images that `input` names out of upload expiry, for the submission after `previous`. It reads and
 * then writes, so call it after the transaction's other reads.
 * @param {{ providerId: string, input: object, previous: object | null }} request
 * @returns {Promise<{ imageUrls: object, qualityFlags: object, fingerprints: object }>} `imageUrls` is keyed by
 *   URL field, the others by photo name.
 */
export async function claimPhotos(context, transaction, request) {
  const photoNames = PHOTO_NAMES.filter((photoName) => request.input[SUBMISSION_PHOTOS[photoName].urlField]);
  const photos = await Promise.all(
    photoNames.map((photoName) => readPhoto(context, transaction, request, photoName)),
  );
  const claim = { imageUrls: {}, qualityFlags: {}, fingerprints: {} };
  for (const { photoName, image, needsCopy } of photos) {
    const { id, ...content } = image;
    const imageId = needsCopy ? context.imageStore.saveImage(content, transaction) : id;
    if (!needsCopy) transaction.update(context.db.doc(`images/${id}`), { retainUntil: null });
    claim.imageUrls[SUBMISSION_PHOTOS[photoName].urlField] = createImageUrl(image.purpose, imageId);
    claim.qualityFlags[photoName] = image.qualityFlags;
    claim.fingerprints[photoName] = image.fingerprint;
  }
  return claim;
}
