import { defineSchedule } from './definitions.js';
import { iteratePages } from './documents.js';

/**
 * Defines a scheduled function that awaits `processDocument(context, snapshot)` for each result of
 * `createQuery(context)`. A document that fails is logged and left for the next run.
 */
export const defineBatchJob = ({ createQuery, processDocument }) =>
  defineSchedule({
    schedule: 'every 15 minutes',
    options: { timeoutSeconds: 540 },
    async handler(context) {
      for await (const snapshots of iteratePages(createQuery(context))) {
        for (const snapshot of snapshots) {
          // An image's id is its link, and Firestore's messages quote ids, so only the code is logged.
          await processDocument(context, snapshot).catch(({ code, name }) =>
            context.logger.error(`${processDocument.name} failed`, { errorCode: code ?? name }),
          );
        }
      }
    },
  });
