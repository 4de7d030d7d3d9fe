import { INITIAL_USER_FIELDS } from '../domain/accounts.js';
import { DomainError } from '../domain/errors.js';
import { userProfileSchema } from '../domain/schemas/account.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocument } from '../middleware/documents.js';

export const createAccount = defineCallable({
  role: 'authenticated',
  schema: userProfileSchema,
  async handler({ db, auth, getNow }, { userId, input }) {
    // An ID token stays valid for an hour after its Auth user is deleted.
    const [authUser] = (await auth.getUsers([{ uid: userId }])).users;
    const googleAccount = authUser?.providerData.find(({ providerId }) => providerId === 'google.com');
    if (!googleAccount) {
      throw new DomainError('unauthenticated', `No Auth user with a Google account has uid=${userId}`);
    }
    const reference = db.doc(`users/${userId}`);
    await db.runTransaction(async (transaction) => {
      if (await getDocument(reference, transaction)) return;
      transaction.create(reference, {
        ...input,
        googleSub: googleAccount.uid,
        ...INITIAL_USER_FIELDS,
        createdAt: getNow(),
      });
    });
  },
});
