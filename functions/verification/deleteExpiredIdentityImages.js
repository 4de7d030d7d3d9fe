import { defineBatchJob } from '../middleware/defineBatchJob.js';
import { deleteSubmissionImages } from './deleteSubmissionImages.js';

export const deleteExpiredIdentityImages = defineBatchJob({
  createQuery: ({ db, getNow }) =>
    db
      .collection('verificationSubmissions')
      .where('imagesExpireAt', '<=', getNow())
      .orderBy('imagesExpireAt', 'asc'),
  processDocument: deleteSubmissionImages,
});
