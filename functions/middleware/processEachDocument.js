import { iteratePages } from './documents.js';

/** Awaits `processDocument(snapshot)` for each result of `query`. A failure is logged and stops nothing. */
export async function processEachDocument({ logger }, { taskName, query, processDocument }) {
  for await (const snapshots of iteratePages(query)) {
    for (const snapshot of snapshots) {
      try {
        await processDocument(snapshot);
      } catch (error) {
        // An image's id is its link, and Firestore's messages quote ids.
        logger.error(`${taskName} failed for one document`, { errorCode: error.code ?? error.name });
      }
    }
  }
}
