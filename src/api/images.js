import { DomainError } from '../../functions/domain/errors.js';
import { IMAGE_TOKEN_HEADER } from '../../functions/domain/images.js';
import { applyTimeout, callFunction } from './requests.js';

const TRANSFER_TIMEOUT_MS = 60_000;
const CHUNK_BYTE_COUNT = 8192;

/** Returns `{ imageUrl, qualityFlags }`. */
export const uploadImage = (backend, { purpose, dataUri }) =>
  callFunction(backend, 'uploadImage', { purpose, base64: dataUri.split(',')[1] }, TRANSFER_TIMEOUT_MS);

function encodeBase64(bytes) {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    binaryText += String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return btoa(binaryText);
}

function throwOfflineError() {
  throw new DomainError('offline', 'The request to serveImage failed');
}

async function fetchDataUri({ url, token }) {
  const response = await fetch(url, { headers: { [IMAGE_TOKEN_HEADER]: token } }).catch(throwOfflineError);
  if (!response.ok) {
    const code = response.status === 403 ? 'link-refused' : 'unavailable';
    throw new DomainError(code, `serveImage responded with status=${response.status}`);
  }
  const buffer = await response.arrayBuffer().catch(throwOfflineError);
  return `data:image/jpeg;base64,${encodeBase64(new Uint8Array(buffer))}`;
}

/** Downloads an identity image into memory, as a data URI. An expired `link` rejects with `link-refused`. */
export const downloadImage = (link) => applyTimeout(fetchDataUri(link), TRANSFER_TIMEOUT_MS);
