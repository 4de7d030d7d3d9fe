// A definition describes a Cloud Function without its dependencies; createFunctions deploys it.
// `run(context, event)` executes it, which is also how tests and the dev scheduler call it.
import { isActiveUser } from '../domain/accounts.js';
import { DomainError } from '../domain/errors.js';
import { getDocument } from './documents.js';

const ROLE_FIELDS = { provider: 'isProvider', verifier: 'isVerifier' };

async function authorizeUser(context, userId, role) {
  const user = await getDocument(context.db.doc(`users/${userId}`));
  if (role === 'authenticated') return user;
  if (!isActiveUser(user)) {
    throw new DomainError('account-missing', 'The users document of the caller is missing or being deleted');
  }
  if (role !== 'user' && user[ROLE_FIELDS[role]] !== true) {
    throw new DomainError('role-required', `The caller must have role=${role}`, { role });
  }
  return user;
}

function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const field = path.join('.');
  throw new DomainError('invalid-input', `Invalid value for ${field || 'data'}: ${message}`, { field });
}

/**
 * @param {object} definition
 * @param {'authenticated' | 'user' | 'provider' | 'verifier'} definition.role `authenticated` needs only
 *   a token and may receive `user: null`; the others need a users document that is not being deleted.
 * @param {import('zod').ZodType} definition.schema
 * @param {object} [definition.options] Deployment options, such as `memory`.
 * @param {(context: object, request: { userId, user, input }) => Promise<object | void>} definition.handler
 */
export function defineCallable({ role, schema, options, handler }) {
  async function run(context, { auth, data }) {
    if (!auth?.uid) throw new DomainError('unauthenticated', 'request.auth is missing');
    const user = await authorizeUser(context, auth.uid, role);
    return (await handler(context, { userId: auth.uid, user, input: parseInput(schema, data) })) ?? {};
  }
  return { kind: 'callable', role, schema, options, run };
}

/** `handler` receives (context, { request, response }). */
export const defineEndpoint = ({ options, handler }) => ({ kind: 'endpoint', options, run: handler });

/** `handler` receives (context). */
export const defineSchedule = ({ schedule, options, handler }) => ({
  kind: 'schedule',
  options: { schedule, ...options },
  run: handler,
});

/** `handler` receives (context, { params, data }) at least once per created document. */
export const defineCreateTrigger = ({ document, options, handler }) => ({
  kind: 'createTrigger',
  options: { document, ...options },
  run: handler,
});
