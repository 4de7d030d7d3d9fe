import sharp from 'sharp';
import { drawSpecimenId } from '../../dev/pictures/specimenId.js';
import { renderJpeg } from '../../dev/seed/seedPhotos.js';

/** Returns a 1200 by 840 JPEG of a specimen ID, after `transform(sharpInstance)`. */
export async function createIdPhoto(name, transform = (image) => image) {
  return transform(sharp(await renderJpeg(drawSpecimenId(name)))).toBuffer();
}

export const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'silver' } });

export const truncateFile = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.6));

/** Stores `image` on its side, as a phone held upright does, with a camera owner and a GPS position. */
export const addCameraMetadata = (image) =>
  image
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'PRIVATE-OWNER' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 12/1' },
    });
