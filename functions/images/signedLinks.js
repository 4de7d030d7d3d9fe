import { createHmac, timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { getEndpointUrl } from '../domain/functionNames.js';

const LINK_LIFETIME_MINUTES = 5;
const TOKEN_PATTERN = /^([0-9a-f]{64})\.(\d{1,15})\.(.+)$/;

const calculateSignature = ({ config }, { imageUrl, expiresAtMs, verifierId }) =>
  createHmac('sha256', config.imageLinkSecret).update(`${imageUrl}\n${expiresAtMs}\n${verifierId}`).digest();

/** Returns `{ url, token }`, a link to one identity image for one verifier. */
export function createSignedLink(context, { imageUrl, verifierId }) {
  const expiresAtMs = addMinutes(context.getNow(), LINK_LIFETIME_MINUTES).getTime();
  const signature = calculateSignature(context, { imageUrl, expiresAtMs, verifierId });
  return {
    url: `${getEndpointUrl(context.config.functionsUrl, 'serveImage')}/${imageUrl}`,
    token: `${signature.toString('hex')}.${expiresAtMs}.${verifierId}`,
  };
}

/** Returns the verifierId in `token`, or null if it is malformed, expired or not signed for `imageUrl`. */
export function verifyLinkToken(context, { imageUrl, token = '' }) {
  const [, signature, expiresAtMs, verifierId] = TOKEN_PATTERN.exec(token) ?? [];
  if (!signature || context.getNow().getTime() >= Number(expiresAtMs)) return null;
  const expectedSignature = calculateSignature(context, { imageUrl, expiresAtMs, verifierId });
  return timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature) ? verifierId : null;
}
