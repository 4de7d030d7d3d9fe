import { subMinutes } from 'date-fns/subMinutes';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { getWalkRecordPath, seedWalk } from '../../dev/seed/seedWalk.js';

/** Seeds a booking and its walk, started `elapsedMinutes` ago. Returns the results of both seeds. */
export async function seedStartedWalk(
  server,
  { elapsedMinutes, status = 'in_progress', parties, ...walkOptions },
) {
  const seeded = await seedBooking(server, {
    status,
    start: subMinutes(new Date(), elapsedMinutes),
    ...parties,
  });
  return { ...seeded, ...(await seedWalk(server, { booking: seeded.booking, ...walkOptions })) };
}

/** Writes points or events as the walker's phone does, subject to the rules. */
export function uploadWalkRecords({ firestore }, { bookingId, collectionName, records }) {
  const batch = writeBatch(firestore);
  for (const record of records) {
    const reference = doc(firestore, getWalkRecordPath(bookingId, collectionName, record.seq));
    batch.set(reference, { ...record, sessionId: bookingId, receivedAt: serverTimestamp() });
  }
  return batch.commit();
}

/** Skips the screens that the navigators keep mounted behind the focused one. */
export const getShownElement = (page, testId) =>
  page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`);

export const getFigure = (page, label) => page.getByRole('group', { name: `${label}: ` });

export async function getCenterPoint(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}
