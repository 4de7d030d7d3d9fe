import * as z from 'zod';
import { DomainError } from '../domain/errors.js';
import { documentIdSchema } from '../domain/schemas/fields.js';
import { defineCallable } from '../middleware/definitions.js';
import { listDocuments } from '../middleware/documents.js';

const PAGE_SIZE = 30;

async function getCursorSnapshot({ db }, { cursor, userId }) {
  const snapshot = await db.doc(`verificationAuditLog/${cursor}`).get();
  if (snapshot.get('providerId') !== userId) {
    throw new DomainError('invalid-input', 'cursor is not an entry of the caller', { field: 'cursor' });
  }
  return snapshot;
}

/** Returns a page of the audit entries about the caller, newest first, without the verifiers' ids. */
export const listPrivacyHistory = defineCallable({
  role: 'user',
  schema: z.strictObject({ cursor: documentIdSchema.nullish() }),
  async handler(context, { userId, input: { cursor } }) {
    const query = context.db
      .collection('verificationAuditLog')
      .where('providerId', '==', userId)
      .orderBy('createdAt', 'desc')
      .limit(PAGE_SIZE);
    const entries = await listDocuments(
      cursor ? query.startAfter(await getCursorSnapshot(context, { cursor, userId })) : query,
    );
    return {
      items: entries.map(({ id, action, submittedAt, createdAt }) => ({
        id,
        action,
        submittedAtMs: submittedAt.getTime(),
        createdAtMs: createdAt.getTime(),
      })),
      nextCursor: entries.length === PAGE_SIZE ? entries.at(-1).id : null,
    };
  },
});
