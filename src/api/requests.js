import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { convertSnapshot } from '../../functions/domain/documents.js';
import { DomainError } from '../../functions/domain/errors.js';
import { getDeployedName } from '../../functions/domain/functionNames.js';

const FIRESTORE_TIMEOUT_MS = 10_000;
const CALLABLE_TIMEOUT_MS = 40_000;
export const PAGE_SIZE = 20;

/**
 * Rejects with code `timeout` if `request` is still pending after `timeoutMs`. Every Firestore write needs
 * it, because an offline write never settles. The write may still commit, so a retry reuses its document id.
 */
export function applyTimeout(request, timeoutMs = FIRESTORE_TIMEOUT_MS) {
  const error = new DomainError('timeout', `The request did not settle within timeoutMs=${timeoutMs}`);
  return pTimeout(request, { milliseconds: timeoutMs, message: error });
}

/** Calls a callable. Its refusal is thrown as a DomainError. */
export async function callFunction({ functions }, functionName, data = {}, timeoutMs = CALLABLE_TIMEOUT_MS) {
  try {
    return (await httpsCallable(functions, getDeployedName(functionName), { timeout: timeoutMs })(data)).data;
  } catch (error) {
    throw error.details?.code ? new DomainError(error.details.code, error.message, error.details) : error;
  }
}

/** Returns a new random document id, without a request. */
export const createDocumentId = ({ firestore }) => doc(collection(firestore, 'ids')).id;

export const fetchDocument = async (reference) =>
  convertSnapshot(await applyTimeout(getDocFromServer(reference)));

/** Returns `{ items, nextCursor }` for the page after `cursor`; `nextCursor` is null on the last page. */
export async function fetchPage(orderedQuery, cursor, pageSize = PAGE_SIZE) {
  const pageQuery = query(orderedQuery, ...(cursor ? [startAfter(cursor)] : []), limit(pageSize));
  const { docs } = await applyTimeout(getDocsFromServer(pageQuery));
  return { items: docs.map(convertSnapshot), nextCursor: docs.length === pageSize ? docs.at(-1) : null };
}
