import { subHours } from 'date-fns/subHours';
import { REQUEST_EXPIRY_HOURS, UNSTARTED_EXPIRY_HOURS } from '../domain/timeWindows.js';
import { STAY_KINDS } from '../domain/pricing.js';
import { runBatchJob } from '../middleware/defineBatchJob.js';
import { defineSchedule } from '../middleware/definitions.js';
import { reconcilePayment } from '../payments/reconcilePayment.js';
import { sendCheckInReminder, sendCheckOutReminder } from './bookingNotifications.js';
import { transitionBooking } from './transitionBooking.js';

// A reminder goes out in this window after the missed time. Its notification id makes it go out once.
const REMINDER_WINDOW_HOURS = { from: 1, to: 6 };

async function expireBooking(context, { id: bookingId }) {
  try {
    await transitionBooking(context, { bookingId, action: 'expire', userId: null });
  } catch (error) {
    // A party has changed the booking since the query.
    if (!['invalid-transition', 'booking-not-due'].includes(error.code)) throw error;
  }
}

function listJobs({ db }, now) {
  const windowStart = subHours(now, REMINDER_WINDOW_HOURS.to);
  const windowEnd = subHours(now, REMINDER_WINDOW_HOURS.from);
  return [
    {
      query: db
        .collection('bookings')
        .where('status', '==', 'requested')
        .where('createdAt', '<=', subHours(now, REQUEST_EXPIRY_HOURS)),
      processDocument: expireBooking,
    },
    {
      query: db.collection('bookings').where('status', '==', 'requested').where('end', '<=', now),
      processDocument: expireBooking,
    },
    {
      query: db
        .collection('bookings')
        .where('status', '==', 'accepted')
        .where('end', '<=', subHours(now, UNSTARTED_EXPIRY_HOURS)),
      processDocument: expireBooking,
    },
    {
      query: db
        .collection('bookings')
        .where('status', '==', 'accepted')
        .where('kind', 'in', STAY_KINDS)
        .where('start', '>', windowStart)
        .where('start', '<=', windowEnd),
      processDocument: sendCheckInReminder,
    },
    {
      query: db
        .collection('bookings')
        .where('status', '==', 'in_progress')
        .where('kind', 'in', STAY_KINDS)
        .where('end', '>', windowStart)
        .where('end', '<=', windowEnd),
      processDocument: sendCheckOutReminder,
    },
    {
      query: db.collection('payments').where('dueAt', '<=', now),
      processDocument: (context, payment) => reconcilePayment(context, payment.id),
    },
  ];
}

export const processDueBookings = defineSchedule({
  schedule: 'every 5 minutes',
  options: { timeoutSeconds: 300 },
  async handler(context) {
    for (const job of listJobs(context, context.getNow())) {
      await runBatchJob(context, job).catch((error) =>
        context.logger.error('runBatchJob failed', { cause: error.message }),
      );
    }
  },
});
