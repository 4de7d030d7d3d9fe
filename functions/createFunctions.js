import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import * as definitions from './definitions.js';
import { convertSnapshot } from './domain/documents.js';
import { DomainError, ERROR_STATUSES } from './domain/errors.js';

function throwCallableError(error) {
  if (!(error instanceof DomainError)) throw error;
  throw new HttpsError(ERROR_STATUSES[error.code], error.message, { ...error.details, code: error.code });
}

const BUILDERS = {
  callable: (options, run) => onCall(options, (request) => run(request).catch(throwCallableError)),
  endpoint: (options, run) => onRequest(options, (request, response) => run({ request, response })),
  schedule: (options, run) => onSchedule(options, () => run()),
  createTrigger: (options, run) =>
    onDocumentCreated(options, ({ params, data }) => run({ params, data: convertSnapshot(data) })),
};

/**
 * Returns every Cloud Function by name.
 * @param {() => import('./createContext.js').Context} createContext Called on the first invocation,
 *   because secrets are not available while the functions are being deployed.
 */
export function createFunctions(createContext) {
  let context;
  return Object.fromEntries(
    Object.entries(definitions).map(([name, { kind, options = {}, run }]) => [
      name,
      BUILDERS[kind](options, async (event) => run((context ??= createContext()), event)),
    ]),
  );
}
