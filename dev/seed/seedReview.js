import { storeReview } from '../../functions/reviews/storeReview.js';

/** Reviews a completed `booking` as its owner, at its completion, and updates the provider's rating. */
export const seedReview = (context, { booking, stars = 5, text = null }) =>
  storeReview(context, booking, { stars, text, createdAt: booking.completedAt ?? context.getNow() });
