import { getPartyBooking } from '../bookings/transitionBooking.js';
import { DomainError } from '../domain/errors.js';
import { checkReviewEligibility } from '../domain/reviews.js';
import { submitReviewInputSchema } from '../domain/schemas/review.js';
import { defineCallable } from '../middleware/definitions.js';
import { storeReview } from './storeReview.js';

export const submitReview = defineCallable({
  role: 'user',
  schema: submitReviewInputSchema,
  async handler(context, { userId, input: { bookingId, stars, text } }) {
    const now = context.getNow();
    const booking = await getPartyBooking(context, { bookingId, userId });
    const errorCode = checkReviewEligibility(booking, userId, now);
    if (errorCode) {
      throw new DomainError(
        errorCode,
        `The caller cannot review bookingId=${bookingId}, status=${booking.status}`,
      );
    }
    await storeReview(context, booking, { stars, text, createdAt: now });
  },
});
