// Form drafts. None of these functions rejects, so that a storage failure never blocks a form.
import { createErrorLogger } from './createErrorLogger.js';

const FORMAT_VERSION = 1;

// A draft stays here until storage has accepted it, so that a form's next screen finds it on a full device.
const unsavedTexts = new Map();

const logStorageError = createErrorLogger('Draft storage');

/** Resolves to `{ requestId, values }`, or null. */
export async function readDraft(storage, key) {
  try {
    return JSON.parse(unsavedTexts.get(key) ?? (await storage.getItem(key)));
  } catch (error) {
    logStorageError(error);
    return null;
  }
}

export async function writeDraft(storage, key, draft) {
  const text = JSON.stringify({ version: FORMAT_VERSION, ...draft });
  unsavedTexts.set(key, text);
  try {
    await storage.setItem(key, text);
    if (unsavedTexts.get(key) === text) unsavedTexts.delete(key);
  } catch (error) {
    logStorageError(error);
  }
}

export async function deleteDraft(storage, key) {
  unsavedTexts.delete(key);
  await storage.removeItem(key).catch(logStorageError);
}
