import { DomainError } from '../domain/errors.js';
import { LIMITS } from '../domain/limits.js';
import { getDateKey } from '../domain/zonedTime.js';
import { getDocument } from './documents.js';

/**
 * Throws if `userId` has reached `LIMITS[limitName]` in the current UTC day.
 * Returns a function that counts one use; call it after the transaction's last read.
 */
export async function checkDailyQuota(context, transaction, { userId, limitName }) {
  const reference = context.db.doc(`users/${userId}/quotas/${limitName}`);
  const dateKey = getDateKey(context.getNow(), 'UTC');
  const quota = await getDocument(reference, transaction);
  const useCount = quota?.dateKey === dateKey ? quota.useCount : 0;
  const limit = LIMITS[limitName];
  if (useCount >= limit) {
    throw new DomainError('daily-limit-exceeded', `${limitName}=${limit} is reached`, { limit });
  }
  return () => transaction.set(reference, { dateKey, useCount: useCount + 1 });
}
