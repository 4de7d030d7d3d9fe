import { subSeconds } from 'date-fns/subSeconds';
import { DELETION_TIMEOUT_SECONDS } from '../domain/accounts.js';
import { defineSchedule } from '../middleware/definitions.js';
import { iteratePages } from '../middleware/documents.js';
import { completeDeletion } from './completeDeletion.js';

/** Completes the deletions that were interrupted and whose user has not come back. */
export const resumeAccountDeletions = defineSchedule({
  schedule: 'every 60 minutes',
  options: { timeoutSeconds: 1800 },
  async handler(context) {
    const cutoff = subSeconds(context.getNow(), DELETION_TIMEOUT_SECONDS);
    const query = context.db.collection('users').where('deletionStartedAt', '<', cutoff);
    for await (const snapshots of iteratePages(query)) {
      for (const { id: userId } of snapshots) {
        try {
          await completeDeletion(context, userId);
        } catch (error) {
          context.logger.error('completeDeletion failed', { userId, cause: error.message });
        }
      }
    }
  },
});
