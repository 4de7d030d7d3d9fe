import { emptyInputSchema } from '../domain/schemas/fields.js';
import { OPEN_STATUSES } from '../domain/transitions.js';
import { defineCallable } from '../middleware/definitions.js';
import { getUnpaidEarningsMinor } from '../payments/unpaidEarnings.js';
import { countBookings, hasBookingInProgress } from './userBookings.js';

/** Reports what blocks the caller's deletion, what it would cancel and what is still unpaid. */
export const previewAccountDeletion = defineCallable({
  role: 'user',
  schema: emptyInputSchema,
  async handler(context, { userId }) {
    const [isBlocked, openBookingCount, unpaidEarningsMinor] = await Promise.all([
      hasBookingInProgress(context, userId),
      countBookings(context, { userId, statuses: OPEN_STATUSES }),
      getUnpaidEarningsMinor(context, userId),
    ]);
    return { hasBookingInProgress: isBlocked, openBookingCount, unpaidEarningsMinor };
  },
});
