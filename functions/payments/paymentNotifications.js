import { describeBooking, notifyParties } from '../bookings/notifyParties.js';
import { EARNINGS_PATH, getUpdatePaymentPath } from '../domain/links.js';
import { formatMoney } from '../domain/money.js';
import { getDocument } from '../middleware/documents.js';
import { sendNotification } from '../notifications/sendNotification.js';

export async function notifyPaymentFailure(context, { id: bookingId, attemptCount }) {
  const booking = await getDocument(context.db.doc(`bookings/${bookingId}`));
  const description = describeBooking(booking);
  await notifyParties(context, booking, {
    type: 'payment_failed',
    eventIndex: attemptCount,
    owner: {
      title: 'Update your payment',
      body: `Your card didn’t work for the ${description}. Please add another card.`,
      link: getUpdatePaymentPath(bookingId),
    },
    provider: {
      title: 'Payment problem',
      body: `The payment for the ${description} didn’t go through. We’ve asked ${booking.ownerName} for another card.`,
    },
  });
}

export async function notifyRefund(context, bookingId) {
  const booking = await getDocument(context.db.doc(`bookings/${bookingId}`));
  const title = 'Booking refunded';
  const description = describeBooking(booking);
  await notifyParties(context, booking, {
    type: 'payment_refunded',
    owner: {
      title,
      body: `We refunded ${formatMoney(booking.priceMinor, booking.currency)} for the ${description}.`,
    },
    provider: {
      title,
      body: `The ${description} was refunded and removed from your earnings.`,
      link: EARNINGS_PATH,
    },
  });
}

export const notifyPayoutFailure = (context, { bookingId, providerId, amountMinor, currency }) =>
  sendNotification(context, providerId, {
    id: `${bookingId}-payout_failed`,
    type: 'payout_failed',
    bookingId,
    title: 'Payout delayed',
    body: `We couldn’t send your ${formatMoney(amountMinor, currency)} payout. We’ll keep trying.`,
    link: EARNINGS_PATH,
  });
