import { isActiveUser } from '../domain/accounts.js';
import { createImageUrl, getImageId, IMAGE_PURPOSES, IMAGE_TOKEN_HEADER } from '../domain/images.js';
import { defineEndpoint } from '../middleware/definitions.js';
import { getDocument } from '../middleware/documents.js';
import { verifyLinkToken } from './signedLinks.js';

const PATH_PATTERN = /\/(([a-z]+)\/[0-9a-f]{32})$/;
const PUBLIC_PHOTO_CACHE_CONTROL = 'private, max-age=31536000, immutable';

// The role is read on each request, so that revoking it also disables the links already issued.
async function isAuthorizedLink(context, link) {
  const verifierId = verifyLinkToken(context, link);
  const verifier = verifierId && (await getDocument(context.db.doc(`users/${verifierId}`)));
  return isActiveUser(verifier) && verifier.isVerifier === true;
}

/** Serves public photos to anyone who knows the path, and identity images to the holder of a signed link. */
export const serveImage = defineEndpoint({
  options: { cors: true },
  async handler(context, { request, response }) {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    if (!['GET', 'HEAD'].includes(request.method)) return response.set('Allow', 'GET, HEAD').sendStatus(405);

    const [, imageUrl, directory] = PATH_PATTERN.exec(request.path) ?? [];
    if (!imageUrl) return response.sendStatus(404);
    const isPublic = directory === IMAGE_PURPOSES.public.directory;
    const token = request.get(IMAGE_TOKEN_HEADER);
    if (!isPublic && !(await isAuthorizedLink(context, { imageUrl, token }))) return response.sendStatus(403);

    const image = await context.imageStore.getImage(getImageId(imageUrl));
    if (!image || createImageUrl(image.purpose, image.id) !== imageUrl) return response.sendStatus(404);
    if (isPublic) response.set('Cache-Control', PUBLIC_PHOTO_CACHE_CONTROL);
    return response.type('jpeg').send(image.bytes);
  },
});
