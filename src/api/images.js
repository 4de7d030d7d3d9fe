import { DomainError } from '../../functions/domain/errors.js';
import { IMAGE_TOKEN_HEADER } from '../../functions/domain/images.js';
import { applyTimeout, callFunction } from './requests.js';

const TRANSFER_TIMEOUT_MS = 60_000;

/** Returns `{ imageUrl, qualityFlags }`. */
export const uploadImage = (backend, { purpose, dataUri }) =>
  callFunction(backend, 'uploadImage', { purpose, base64: dataUri.split(',')[1] }, TRANSFER_TIMEOUT_MS);

const readAsDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

async function fetchDataUri({ url, token }) {
  const response = await fetch(url, { headers: { [IMAGE_TOKEN_HEADER]: token } }).catch(() => {
    throw new DomainError('offline', 'The request to serveImage failed');
  });
  if (!response.ok) {
    const code = response.status === 403 ? 'link-refused' : 'unavailable';
    throw new DomainError(code, `serveImage responded with status=${response.status}`);
  }
  return readAsDataUri(await response.blob());
}

/** Downloads an identity image into memory, as a data URI. An expired `link` rejects with `link-refused`. */
export const downloadImage = (link) => applyTimeout(fetchDataUri(link), TRANSFER_TIMEOUT_MS);
