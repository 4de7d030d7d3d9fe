import sharp from 'sharp';
import { processImage } from '../../functions/images/processImage.js';
import { saveUpload } from '../../functions/images/saveUpload.js';
import { drawPet } from '../pictures/pets.js';

export const renderJpeg = (svg) => sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();

/** Stores a drawing as if `owner` had uploaded it, and returns its URL. */
export async function seedImage(context, { owner, purpose, svg }) {
  return saveUpload(context, await processImage(await renderJpeg(svg), purpose), {
    ownerId: owner.id,
    purpose,
  });
}

/** Returns the `photoUrl` of a drawn dog or cat. */
export const seedPetPhoto = (context, { owner, name, species = 'dog' }) =>
  seedImage(context, { owner, purpose: 'public', svg: drawPet({ name, species }) });
