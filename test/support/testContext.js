import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { createDevContext } from '../../dev/functions/createDevContext.js';
import * as definitions from '../../functions/definitions.js';
import { getDocument, listDocuments } from '../../functions/middleware/documents.js';

/**
 * Returns a Context in an emulator project of its own, in which handlers run in this process and no
 * trigger fires. Call it once, at the top level of a test file.
 */
export function createTestContext(dependencies) {
  let fixedNow = null;
  const logEntries = [];
  const createLogMethod = (severity) => (message, fields) =>
    logEntries.push({ severity, message, ...fields });
  const context = createDevContext({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    getNow: () => fixedNow ?? new Date(),
    logger: { info: createLogMethod('info'), warn: createLogMethod('warn'), error: createLogMethod('error') },
    ...dependencies,
  });

  afterEach(() => {
    fixedNow = null;
    logEntries.length = 0;
  });
  afterAll(() => Promise.all([context.db.terminate(), deleteApp(context.auth.app)]));

  return Object.assign(context, {
    logEntries,
    /** Fixes the clock until the end of the test. */
    setNow: (now) => (fixedNow = now),
    /** Runs a callable as `user`, or signed out if `user` is null. */
    callAs: (user, functionName, data) =>
      definitions[functionName].run(context, { auth: user && { uid: user.id }, data }),
    readDocument: (path) => getDocument(context.db.doc(path)),
    readCollection: (path) => listDocuments(context.db.collection(path)),
  });
}
