import { clamp } from 'date-fns/clamp';
import { transitionBooking } from '../bookings/transitionBooking.js';
import { summarizeRoute } from '../domain/route/summarizeRoute.js';
import { endWalkSchema } from '../domain/schemas/walk.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocument } from '../middleware/documents.js';
import { getSessionReference, listRecords } from './walkSessions.js';

// The records are read in the transaction that ends the session, so the summary misses none of them.
async function endSession({ db, getNow }, transaction, { bookingId, endedAtMs }) {
  const reference = getSessionReference(db, bookingId);
  const [{ startedAt }, { points, walkEvents }] = await Promise.all([
    getDocument(reference, transaction),
    listRecords(db, bookingId, transaction),
  ]);
  const now = getNow();
  transaction.update(reference, {
    state: 'ended',
    endedAt: clamp(endedAtMs ?? now, { start: startedAt, end: now }),
    ...summarizeRoute({ points, events: walkEvents, startedAt }),
  });
}

/** Ends the session and completes the booking, from any device of the provider. A repeat succeeds. */
export const endWalk = defineCallable({
  role: 'provider',
  schema: endWalkSchema,
  options: { memory: '1GiB' },
  async handler(context, { userId, input }) {
    await transitionBooking(context, {
      bookingId: input.bookingId,
      userId,
      action: 'endWalk',
      allowsRepeat: true,
      extendTransaction: (transaction) => endSession(context, transaction, input),
    });
  },
});
