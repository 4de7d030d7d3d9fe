import { getDocument } from '../middleware/documents.js';
import { getEarningsReference } from './payouts.js';

/** Returns the sum of the user's pending and failed payouts. */
export const getUnpaidEarningsMinor = async (context, userId) =>
  (await getDocument(getEarningsReference(context, userId)))?.unpaidMinor ?? 0;
