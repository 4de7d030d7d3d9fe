import { createPartyQueries } from '../bookings/partyQueries.js';
import { listDocuments } from '../middleware/documents.js';

/** Counts the user's bookings, in either role, that have one of `statuses`; inside `transaction` if given. */
export async function countBookings({ db }, { userId, statuses }, transaction) {
  const queries = Object.values(createPartyQueries(db, { userId, statuses }));
  const results = await Promise.all(queries.map((query) => listDocuments(query.select(), transaction)));
  return results.flat().length;
}

export const hasBookingInProgress = async (context, userId, transaction) =>
  (await countBookings(context, { userId, statuses: ['in_progress'] }, transaction)) > 0;
