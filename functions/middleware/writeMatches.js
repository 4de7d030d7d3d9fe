import { iteratePages } from '../middleware/documents.js';

async function writeMatches(db, query, addWrite) {
  for await (const snapshots of iteratePages(query.select())) {
    const batch = db.batch();
    for (const { ref } of snapshots) addWrite(batch, ref);
    await batch.commit();
  }
}

export const updateMatches = (db, query, changes) =>
  writeMatches(db, query, (batch, reference) => batch.update(reference, changes));

export const deleteMatches = (db, query) =>
  writeMatches(db, query, (batch, reference) => batch.delete(reference));
