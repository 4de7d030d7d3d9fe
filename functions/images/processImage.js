import sharp from 'sharp';
import { DomainError } from '../domain/errors.js';
import { assertCompleteImage, assertPixelLimit, detectImageFormat } from '../domain/imageFile.js';
import { IMAGE_PURPOSES } from '../domain/images.js';
import { calculateFingerprint, FINGERPRINT_SIDE_PX } from './fingerprint.js';
import { listQualityFlags, QUALITY_SAMPLE_SIDE_PX } from './qualityFlags.js';

// A Firestore document holds 1 MiB.
const MAX_STORED_BYTES = 900_000;
const INITIAL_JPEG_QUALITY = 85;
const JPEG_QUALITY_STEP = 20;
const SHRINK_TO_FIT = { fit: 'inside', withoutEnlargement: true };

const readPixels = (pipeline) => pipeline.raw().toBuffer({ resolveWithObject: true });

/** Returns upright, opaque sRGB pixels of at most `maxSidePx`. */
async function decodeImage(bytes, maxSidePx) {
  // Only these three formats reach libvips, which could also parse SVG and TIFF.
  if (!detectImageFormat(bytes)) {
    throw new DomainError('image-unreadable', 'The data has no JPEG, PNG or WebP signature');
  }
  assertCompleteImage(bytes);
  const source = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const throwDecodeError = (error) => {
    throw new DomainError('image-truncated', `Decoding failed: ${error.message}`);
  };
  assertPixelLimit(await source.metadata().catch(throwDecodeError));
  return readPixels(
    source.resize(maxSidePx, maxSidePx, SHRINK_TO_FIT).flatten({ background: 'white' }).toColorspace('srgb'),
  ).catch(throwDecodeError);
}

async function encodeJpeg(image, quality = INITIAL_JPEG_QUALITY) {
  const bytes = await image.clone().jpeg({ quality }).toBuffer();
  return bytes.length <= MAX_STORED_BYTES ? bytes : encodeJpeg(image, quality - JPEG_QUALITY_STEP);
}

/**
 * Re-encodes an upload from its pixels alone, so that no metadata survives.
 * @returns {Promise<{ bytes: Buffer, qualityFlags: string[], fingerprint: string }>}
 */
export async function processImage(uploadedBytes, purpose) {
  const { data, info } = await decodeImage(uploadedBytes, IMAGE_PURPOSES[purpose].maxSidePx);
  const image = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const sampleLuminance = (sidePx, options) =>
    readPixels(image.clone().resize(sidePx, sidePx, options).grayscale());
  const [bytes, qualitySample, fingerprintSample] = await Promise.all([
    encodeJpeg(image),
    sampleLuminance(QUALITY_SAMPLE_SIDE_PX, SHRINK_TO_FIT),
    sampleLuminance(FINGERPRINT_SIDE_PX, { fit: 'fill' }),
  ]);
  return {
    bytes,
    qualityFlags: listQualityFlags(info, qualitySample),
    fingerprint: calculateFingerprint(fingerprintSample.data),
  };
}
