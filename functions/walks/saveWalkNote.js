import { DomainError } from '../domain/errors.js';
import { saveWalkNoteSchema } from '../domain/schemas/walkNote.js';
import { defineCallable } from '../middleware/definitions.js';
import { getEndedSession, getSessionReference } from './walkSessions.js';

/** Sets or removes the provider's note on an ended walk. */
export const saveWalkNote = defineCallable({
  role: 'provider',
  schema: saveWalkNoteSchema,
  handler: ({ db }, { userId, input: { bookingId, note } }) =>
    db.runTransaction(async (transaction) => {
      const { summary } = await getEndedSession(db, { bookingId, userId }, transaction);
      if (!summary) throw new DomainError('not-found', `The route of bookingId=${bookingId} was deleted`);
      transaction.update(getSessionReference(db, bookingId), { note });
    }),
});
