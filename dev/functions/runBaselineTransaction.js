import { onCall } from 'firebase-functions/https';
import { createDevContext } from './createDevContext.js';

let context;

/** The benchmarks' baseline: a bare callable with one transaction. */
export const runBaselineTransaction = onCall(async ({ auth }) => {
  const { db } = (context ??= createDevContext());
  const reference = db.doc(`baselineCounters/${auth.uid}`);
  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    transaction.set(reference, { callCount: (snapshot.get('callCount') ?? 0) + 1 });
  });
});
