import * as z from 'zod';
import { DELETION_TIMEOUT_SECONDS, isActiveUser } from '../domain/accounts.js';
import { DomainError } from '../domain/errors.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocument } from '../middleware/documents.js';
import { getUnpaidEarningsMinor } from '../payments/unpaidEarnings.js';
import { completeDeletion } from './completeDeletion.js';
import { hasBookingInProgress } from './userBookings.js';

/** Sets `deletionStartedAt`, from which on the rules and the callables refuse the user's writes. */
async function startDeletion(context, userId, { acknowledgedEarningsMinor }) {
  const { db, config } = context;
  const reference = db.doc(`users/${userId}`);
  await db.runTransaction(async (transaction) => {
    if (!isActiveUser(await getDocument(reference, transaction))) return;
    if (await hasBookingInProgress(context, userId, transaction)) {
      throw new DomainError('booking-in-progress', 'The caller has a booking with status=in_progress');
    }
    const amountMinor = await getUnpaidEarningsMinor(context, userId);
    if (amountMinor > acknowledgedEarningsMinor) {
      const message = `acknowledgedEarningsMinor=${acknowledgedEarningsMinor} is below amountMinor=${amountMinor}`;
      throw new DomainError('unpaid-earnings', message, { amountMinor, currency: config.currency });
    }
    transaction.update(reference, { deletionStartedAt: context.getNow() });
  });
}

/** Starts or resumes the caller's deletion. `acknowledgedEarningsMinor` is the unpaid amount that they were shown. */
export const deleteAccount = defineCallable({
  role: 'authenticated',
  schema: z.strictObject({ acknowledgedEarningsMinor: z.int().min(0).default(0) }),
  options: { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  async handler(context, { userId, user, input }) {
    // A retry after a lost response finds the account already deleted.
    if (!user) return;
    await startDeletion(context, userId, input);
    await completeDeletion(context, userId);
  },
});
