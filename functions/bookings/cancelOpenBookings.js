import { OPEN_STATUSES } from '../domain/transitions.js';
import { iteratePages } from '../middleware/documents.js';
import { createPartyQueries } from './partyQueries.js';
import { transitionBooking } from './transitionBooking.js';

// The bookings of one page are canceled concurrently.
const PAGE_SIZE = 10;

/**
 * Cancels the requested and accepted bookings that `userId` has in `role`, and releases their holds.
 * @param {{ userId: string, role: 'owner' | 'provider', reason: 'provider_revoked' | 'account_deleted' }} request
 */
export async function cancelOpenBookings(context, { userId, role, reason }) {
  const query = createPartyQueries(context.db, { userId, statuses: OPEN_STATUSES })[role];

  async function cancelBookingIfOpen({ id: bookingId }) {
    try {
      await transitionBooking(context, { bookingId, action: 'cancel', userId: null, reason });
    } catch (error) {
      if (error.code !== 'invalid-transition') throw error;
    }
  }

  for await (const snapshots of iteratePages(query, PAGE_SIZE))
    await Promise.all(snapshots.map(cancelBookingIfOpen));
}
