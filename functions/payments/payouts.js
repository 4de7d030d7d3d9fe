// Every payout write also updates the provider's totals in `earnings/{providerId}`, in the same transaction.
import { FieldValue } from 'firebase-admin/firestore';
import { getDocument } from '../middleware/documents.js';

const TOTAL_FIELDS = {
  pending: 'unpaidMinor',
  failed: 'unpaidMinor',
  paid: 'paidMinor',
  reversed: 'reversedMinor',
};

export const getEarningsReference = ({ db }, providerId) => db.doc(`earnings/${providerId}`);

/** Creates the payout of a completed booking. It holds no names, because it outlives both accounts. */
export function createPayout(context, transaction, booking, state = 'pending') {
  const {
    id: bookingId,
    providerId,
    kind,
    start,
    end,
    timeZone,
    priceMinor,
    feeMinor,
    currency,
    completedAt,
  } = booking;
  const amountMinor = priceMinor - feeMinor;
  transaction.set(context.db.doc(`payouts/${bookingId}`), {
    providerId,
    bookingId,
    amountMinor,
    currency,
    state,
    hasFailedPayment: booking.paymentState === 'failed',
    kind,
    start,
    end,
    timeZone,
    completedAt,
  });
  const totals = { [TOTAL_FIELDS[state]]: FieldValue.increment(amountMinor) };
  transaction.set(getEarningsReference(context, providerId), totals, { merge: true });
}

/** Reads the payout, then writes; call it after the transaction's other reads. */
export async function setPayoutState(context, transaction, { bookingId, state }) {
  const reference = context.db.doc(`payouts/${bookingId}`);
  const { providerId, amountMinor, state: previousState } = await getDocument(reference, transaction);
  transaction.update(reference, { state });
  if (TOTAL_FIELDS[previousState] === TOTAL_FIELDS[state]) return;
  const totals = {
    [TOTAL_FIELDS[previousState]]: FieldValue.increment(-amountMinor),
    [TOTAL_FIELDS[state]]: FieldValue.increment(amountMinor),
  };
  transaction.set(getEarningsReference(context, providerId), totals, { merge: true });
}
