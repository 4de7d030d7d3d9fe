import { isReviewWindowOpen } from './timeWindows.js';

export const STAR_VALUES = [1, 2, 3, 4, 5];

/** Returns the error code that keeps `userId` from reviewing `booking` at `now`, or null. */
export function checkReviewEligibility(booking, userId, now) {
  if (userId !== booking.ownerId) return 'role-required';
  return isReviewWindowOpen(booking, now) ? null : 'review-window-closed';
}

/** Returns the rating after one more review. Rounding recovers the integer sum, so no error accumulates. */
export function addRating({ ratingAvg, ratingCount }, stars) {
  const starSum = Math.round(ratingAvg * ratingCount) + stars;
  return { ratingAvg: starSum / (ratingCount + 1), ratingCount: ratingCount + 1 };
}
