import { defineSchedule } from '../middleware/definitions.js';
import { processEachDocument } from '../middleware/processEachDocument.js';
import { deleteSubmissionImages } from './deleteSubmissionImages.js';

export const deleteExpiredIdentityImages = defineSchedule({
  schedule: 'every 15 minutes',
  options: { timeoutSeconds: 540 },
  handler: (context) =>
    processEachDocument(context, {
      taskName: 'deleteExpiredIdentityImages',
      query: context.db
        .collection('verificationSubmissions')
        .where('imagesExpireAt', '<=', context.getNow())
        .orderBy('imagesExpireAt', 'asc'),
      processDocument: ({ ref }) => deleteSubmissionImages(context, ref),
    }),
});
