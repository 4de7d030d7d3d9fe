import { DomainError } from '../domain/errors.js';
import { getDocument } from '../middleware/documents.js';
import { appendAuditEntry } from './auditLog.js';

/** Grants or revokes the role of the account with `email`. Returns false if it was already as requested. */
export async function setVerifierRole(context, { email, isVerifier }) {
  const { auth, db } = context;
  const [authUser] = (await auth.getUsers([{ email }])).users;
  return db.runTransaction(async (transaction) => {
    const user = authUser && (await getDocument(db.doc(`users/${authUser.uid}`), transaction));
    if (!user)
      throw new DomainError('not-found', 'No account has this email; its user must finish signing up first');
    if (user.isVerifier === isVerifier) return false;
    transaction.update(db.doc(`users/${user.id}`), { isVerifier });
    appendAuditEntry(context, transaction, {
      action: isVerifier ? 'role_granted' : 'role_revoked',
      verifierId: user.id,
    });
    return true;
  });
}
