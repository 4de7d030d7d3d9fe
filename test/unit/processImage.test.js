import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { assertCompleteImage } from '../../functions/domain/imageFile.js';
import { isSameImage, listFingerprintBands } from '../../functions/images/fingerprint.js';
import { processImage } from '../../functions/images/processImage.js';
import { addCameraMetadata, createBlankImage, createIdPhoto, truncateFile } from '../support/sampleImages.js';

const createPhoto = (transform) => createIdPhoto('Sam Rivera', transform);
const processPhoto = async (transform) => processImage(await createPhoto(transform), 'identity');

let reference;
beforeAll(async () => {
  reference = await processPhoto();
});

test.each([
  ['rotated', addCameraMetadata],
  ['PNG', (image) => image.png()],
  ['16-bit PNG', (image) => image.toColorspace('rgb16').png()],
  ['WebP', (image) => image.webp()],
  ['grayscale', (image) => image.toColorspace('b-w')],
  ['CMYK', (image) => image.toColorspace('cmyk')],
  ['progressive', (image) => image.jpeg({ progressive: true })],
])('a %s photo becomes the same upright sRGB JPEG', async (_, transform) => {
  const { bytes, qualityFlags, fingerprint } = await processPhoto(transform);
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    width: 1200,
    height: 840,
  });
  expect(qualityFlags).toEqual([]);
  expect(isSameImage(fingerprint, reference.fingerprint)).toBe(true);
});

test.each([
  ['identity', 1600],
  ['public', 800],
])('a 48-megapixel %s photo is reduced to %i pixels', async (purpose, width) => {
  const { bytes } = await processImage(await createBlankImage(8000, 6000).jpeg().toBuffer(), purpose);
  expect(await sharp(bytes).metadata()).toMatchObject({ width, height: width * 0.75 });
});

test('transparent pixels become white', async () => {
  const { bytes } = await processImage(
    await createBlankImage(8, 8).ensureAlpha(0).png().toBuffer(),
    'public',
  );
  expect(Math.min(...(await sharp(bytes).raw().toBuffer()))).toBe(255);
});

test('incompressible noise is stored in under 900 KB', async () => {
  const pixels = randomBytes(1600 * 1600).map((value) => (value < 128 ? 0 : 255));
  const noise = await sharp(pixels, { raw: { width: 1600, height: 1600, channels: 1 } })
    .png()
    .toBuffer();
  expect((await processImage(noise, 'identity')).bytes.length).toBeLessThanOrEqual(900_000);
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 'image-unreadable'],
  ['a PDF', () => Buffer.from('%PDF-1.7 scan of an ID'), 'image-unreadable'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'image-unreadable',
  ],
  ['a truncated JPEG', async () => truncateFile(await createPhoto()), 'image-truncated'],
  [
    'a damaged PNG',
    async () => (await createPhoto((image) => image.png())).fill(7, 2000, 3000),
    'image-truncated',
  ],
  ['51 megapixels', () => createBlankImage(8500, 6000).jpeg().toBuffer(), 'image-too-many-pixels'],
])('%s is refused', async (_, createBytes, code) => {
  await expect(processImage(await createBytes(), 'identity')).rejects.toMatchObject({ code });
});

describe('assertCompleteImage', () => {
  test.each(['jpeg', 'png', 'webp'])(
    'refuses a %s cut anywhere, and accepts appended data',
    async (format) => {
      const bytes = await createPhoto((image) => image.resize(200).toFormat(format));
      expect(() => assertCompleteImage(Buffer.concat([bytes, Buffer.from('ftypmp42')]))).not.toThrow();
      const property = fc.property(fc.integer({ min: 12, max: bytes.length - 1 }), (byteCount) => {
        expect(() => assertCompleteImage(bytes.subarray(0, byteCount))).toThrow('ends early');
      });
      fc.assert(property, { seed: 1, numRuns: 300 });
    },
  );

  test('does not take the end of an Exif thumbnail for the end of the photo', async () => {
    const bytes = await createPhoto();
    const thumbnailSegment = Buffer.from('ffe10006ffd8ffd9', 'hex');
    const photo = Buffer.concat([bytes.subarray(0, 2), thumbnailSegment, bytes.subarray(2)]);
    expect(() => assertCompleteImage(photo)).not.toThrow();
    expect(() => assertCompleteImage(truncateFile(photo))).toThrow('ends early');
  });
});

const HORIZONTAL_SHAKE = {
  width: 31,
  height: 3,
  kernel: [0, 1, 0].flatMap((weight) => Array(31).fill(weight)),
};

test.each([
  ['underexposed', (image) => image.linear(0.25, 0), ['dark']],
  ['out of focus', (image) => image.blur(8), ['blurred']],
  ['shaken', (image) => image.convolve(HORIZONTAL_SHAKE), ['blurred']],
  ['thumbnail', (image) => image.resize(300), ['tiny']],
  ['single-pixel', (image) => image.resize(1, 1), ['blurred', 'tiny']],
  ['dim but legible', (image) => image.linear(0.5, 0), []],
  ['slightly soft', (image) => image.blur(1.5), []],
  ['black-bordered', (image) => image.extend({ top: 500, bottom: 500, background: 'black' }), []],
])('quality flags of a %s photo', async (_, transform, expectedFlags) => {
  expect((await processPhoto(transform)).qualityFlags).toEqual(expectedFlags);
});

test('a fingerprint matches a smaller, recompressed copy and not another card of the same design', async () => {
  const copy = await processPhoto((image) => image.resize(700).jpeg({ quality: 50 }));
  const other = await processImage(await createIdPhoto('Sam Riviera'), 'identity');
  const referenceBands = listFingerprintBands(reference.fingerprint);
  expect(listFingerprintBands(copy.fingerprint).some((band) => referenceBands.includes(band))).toBe(true);
  expect(isSameImage(copy.fingerprint, reference.fingerprint)).toBe(true);
  expect(isSameImage(other.fingerprint, reference.fingerprint)).toBe(false);
});
