// Checks of an encoded image that need no decoder. The phone runs them as well as the server, because its
// decoder fills the missing rows of a truncated file with gray, and the resized copy is then a valid file.
import { DomainError } from './errors.js';
import { LIMITS } from './limits.js';

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE_LENGTH = 8;
const PNG_CHUNK_OVERHEAD = 12;
const RIFF_HEADER_LENGTH = 8;

const hasText = (bytes, offset, text) =>
  [...text].every((character, index) => bytes[offset + index] === character.charCodeAt(0));

// An Exif thumbnail has its own end marker before the scan, and a motion photo appends a video after it.
function isCompleteJpeg(bytes, view) {
  let offset = 2;
  while (bytes[offset + 1] !== JPEG_START_OF_SCAN || bytes[offset] !== JPEG_MARKER_PREFIX) {
    if (offset + 4 > bytes.length) return false;
    const isSegment = bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_MARKER_PREFIX;
    offset += isSegment ? 2 + view.getUint16(offset + 2) : 1;
  }
  let endIndex = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (endIndex > offset && bytes[endIndex - 1] !== JPEG_MARKER_PREFIX) {
    endIndex = bytes.lastIndexOf(JPEG_END_OF_IMAGE, endIndex - 1);
  }
  return endIndex > offset;
}

function isCompletePng(bytes, view) {
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (hasText(bytes, offset + 4, 'IEND')) return true;
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return false;
}

const isCompleteWebp = (bytes, view) => RIFF_HEADER_LENGTH + view.getUint32(4, true) <= bytes.length;

const COMPLETENESS_CHECKS = { jpeg: isCompleteJpeg, png: isCompletePng, webp: isCompleteWebp };

/** Returns 'jpeg', 'png' or 'webp' from the signature of the Uint8Array `bytes`, or null. */
export function detectImageFormat(bytes) {
  if (hasText(bytes, 0, '\xff\xd8\xff')) return 'jpeg';
  if (hasText(bytes, 0, '\x89PNG')) return 'png';
  return hasText(bytes, 0, 'RIFF') && hasText(bytes, 8, 'WEBP') ? 'webp' : null;
}

/** Throws if `bytes` is a JPEG, PNG or WebP file that ends early. Other formats pass. */
export function assertCompleteImage(bytes) {
  const format = detectImageFormat(bytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (format && !COMPLETENESS_CHECKS[format](bytes, view)) {
    throw new DomainError('image-truncated', `The ${format} data ends early, at byteCount=${bytes.length}`);
  }
}

export function assertPixelLimit({ width, height }) {
  if (width * height > LIMITS.uploadPixels) {
    throw new DomainError(
      'image-too-many-pixels',
      `width=${width} by height=${height} exceeds uploadPixels=${LIMITS.uploadPixels}`,
    );
  }
}
