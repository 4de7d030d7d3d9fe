import { convertSnapshot } from '../domain/documents.js';
import { defineSchedule } from './definitions.js';
import { iteratePages } from './documents.js';

// An image's id is its link, and Firestore's messages quote ids.
const redactImageIds = (text) => text.replace(/[0-9a-f]{32}/g, '<imageId>');

/**
 * Awaits `processDocument(context, document)` for each result of `query`, `concurrency` at a time.
 * A document that fails is logged and left for the next run.
 */
export async function runBatchJob(context, { query, processDocument, concurrency = 20 }) {
  async function processSnapshot(snapshot) {
    try {
      await processDocument(context, convertSnapshot(snapshot));
    } catch (error) {
      context.logger.error('processDocument failed', {
        path: redactImageIds(snapshot.ref.path),
        cause: redactImageIds(error.message),
      });
    }
  }

  for await (const snapshots of iteratePages(query, concurrency)) {
    await Promise.all(snapshots.map(processSnapshot));
  }
}

/** Defines a scheduled function that runs one batch job on the results of `createQuery(context)`. */
export const defineBatchJob = ({ createQuery, ...job }) =>
  defineSchedule({
    schedule: 'every 15 minutes',
    options: { timeoutSeconds: 840 },
    handler: (context) => runBatchJob(context, { ...job, query: createQuery(context) }),
  });
