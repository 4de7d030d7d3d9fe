import { subSeconds } from 'date-fns/subSeconds';
import { DELETION_TIMEOUT_SECONDS } from '../domain/accounts.js';
import { defineBatchJob } from '../middleware/defineBatchJob.js';
import { completeDeletion } from './completeDeletion.js';

/** Completes the deletions that were interrupted and whose user has not come back. */
export const resumeAccountDeletions = defineBatchJob({
  createQuery: ({ db, getNow }) =>
    db.collection('users').where('deletionStartedAt', '<', subSeconds(getNow(), DELETION_TIMEOUT_SECONDS)),
  processDocument: (context, user) => completeDeletion(context, user.id),
  concurrency: 1,
});
