import { transitionBooking } from '../bookings/transitionBooking.js';
import { DomainError } from '../domain/errors.js';
import { startWalkSchema } from '../domain/schemas/walk.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocument, listDocuments } from '../middleware/documents.js';
import { getSessionReference } from './walkSessions.js';

async function createSession({ db, getNow }, transaction, { booking, deviceId }) {
  // Transactions are serializable, so of two concurrent starts the second finds the first's session.
  const [activeSession] = await listDocuments(
    db
      .collection('walkSessions')
      .where('providerId', '==', booking.providerId)
      .where('state', '==', 'active')
      .limit(1),
    transaction,
  );
  if (activeSession) {
    throw new DomainError('walk-already-active', `The walk with bookingId=${activeSession.id} is active`);
  }
  const session = {
    bookingId: booking.id,
    ownerId: booking.ownerId,
    providerId: booking.providerId,
    deviceId,
    state: 'active',
    startedAt: getNow(),
    endedAt: null,
    distanceM: 0,
    summary: null,
    note: null,
  };
  transaction.create(getSessionReference(db, booking.id), session);
  return session;
}

/** Starts the walk, with `deviceId` as its only recorder. A repeat from that device succeeds. */
export const startWalk = defineCallable({
  role: 'provider',
  schema: startWalkSchema,
  async handler(context, { userId, input: { bookingId, deviceId } }) {
    let session;
    await transitionBooking(context, {
      bookingId,
      userId,
      action: 'startWalk',
      allowsRepeat: true,
      async extendTransaction(transaction, booking) {
        session = await createSession(context, transaction, { booking, deviceId });
      },
    });
    session ??= await getDocument(getSessionReference(context.db, bookingId));
    if (session.deviceId !== deviceId) {
      throw new DomainError('walk-already-active', `Another device records bookingId=${bookingId}`);
    }
    return { startedAtMs: session.startedAt.getTime() };
  },
});
