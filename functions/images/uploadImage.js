import * as z from 'zod';
import { DomainError } from '../domain/errors.js';
import { IMAGE_PURPOSES } from '../domain/images.js';
import { LIMITS } from '../domain/limits.js';
import { checkDailyQuota } from '../middleware/dailyQuota.js';
import { defineCallable } from '../middleware/definitions.js';
import { processImage } from './processImage.js';
import { saveUpload } from './saveUpload.js';

/** Returns `{ imageUrl, qualityFlags }`. */
export const uploadImage = defineCallable({
  role: 'user',
  schema: z.strictObject({ purpose: z.enum(Object.keys(IMAGE_PURPOSES)), base64: z.string() }),
  // Decoding an interlaced 50-megapixel file takes up to 400 MB.
  options: { memory: '1GiB', concurrency: 2 },
  async handler(context, { userId, user, input: { purpose, base64 } }) {
    if (purpose === 'identity' && !user.isProvider) {
      throw new DomainError('role-required', 'purpose=identity requires role=provider', { role: 'provider' });
    }
    const byteCount = Buffer.byteLength(base64, 'base64');
    if (byteCount > LIMITS.uploadBytes) {
      throw new DomainError(
        'image-too-many-bytes',
        `byteCount=${byteCount} exceeds uploadBytes=${LIMITS.uploadBytes}`,
      );
    }
    await context.db.runTransaction(async (transaction) => {
      const countUse = await checkDailyQuota(context, transaction, {
        userId,
        limitName: 'imageUploadsPerDay',
      });
      countUse();
    });
    const image = await processImage(Buffer.from(base64, 'base64'), purpose);
    const imageUrl = await saveUpload(context, image, { ownerId: userId, purpose });
    return { imageUrl, qualityFlags: image.qualityFlags };
  },
});
