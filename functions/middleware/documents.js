import { convertSnapshot } from '../domain/documents.js';

/** Reads a document as plain data, or null; inside `transaction` if one is given. */
export async function getDocument(reference, transaction) {
  return convertSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Reads the documents at `paths` in one request; a missing one is null. */
export async function getDocuments(db, paths, transaction) {
  return (await (transaction ?? db).getAll(...paths.map((path) => db.doc(path)))).map(convertSnapshot);
}

/** Runs `query` and returns plain data; inside `transaction` if one is given. */
export async function listDocuments(query, transaction) {
  return (await (transaction ? transaction.get(query) : query.get())).docs.map(convertSnapshot);
}

/** Yields the snapshots of `query` in arrays of up to `pageSize`. Documents may change between pages. */
export async function* iteratePages(query, pageSize = 200) {
  let snapshots = [];
  do {
    const pageQuery = snapshots.length > 0 ? query.startAfter(snapshots.at(-1)) : query;
    snapshots = (await pageQuery.limit(pageSize).get()).docs;
    if (snapshots.length > 0) yield snapshots;
  } while (snapshots.length === pageSize);
}
