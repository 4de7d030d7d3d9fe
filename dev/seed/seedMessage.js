import { randomUUID } from 'node:crypto';

/** Stores a message from `sender`. In the app's emulator project, the message trigger then runs for it. */
export async function seedMessage(
  { db, getNow },
  { booking, sender, text, id = randomUUID(), sentAt = getNow() },
) {
  const message = { bookingId: booking.id, senderId: sender.id, text, sentAt };
  await db.doc(`bookings/${booking.id}/messages/${id}`).set(message);
  return { ...message, id };
}
