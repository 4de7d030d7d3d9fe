import { LIMITS } from '../../functions/domain/limits.js';
import { formatMoney } from '../../functions/domain/money.js';
import { REVIEW_WINDOW_DAYS, WALK_EARLY_START_MINUTES } from '../../functions/domain/timeWindows.js';

/** The wording of each refusal. Repeating the same request would not help, so these offer no retry. */
const REFUSAL_MESSAGES = {
  unauthenticated: 'Please sign in again.',
  'account-missing': 'This account is no longer active. Please sign in again.',
  'role-required': 'Your account doesn’t have access to this.',
  'permission-denied': 'This isn’t available to your account.',
  'invalid-input': 'Some of the details weren’t accepted. Check them and try again.',
  'not-found': 'We couldn’t find this. It may have been removed.',
  'daily-limit-exceeded': ({ limit }) => `You’ve reached the limit of ${limit} a day. Try again tomorrow.`,

  'pet-in-active-booking': 'This pet has an active booking. You can delete them once it has ended.',
  'pet-not-found': 'One of these pets is no longer in My Pets. Choose your pets again.',
  'self-booking': 'This is your own profile, so you can’t book it.',
  'provider-not-verified': 'Bookings need an approved ID check, and this provider doesn’t have one now.',
  'provider-not-bookable': 'This provider isn’t taking bookings right now.',
  'service-not-offered': 'This provider no longer offers that service.',
  'start-in-past': 'That start time has passed. Choose a later one.',
  'start-too-far': `You can book up to ${LIMITS.advanceDays} days ahead.`,
  'end-before-start': 'The end must be after the start.',
  'walk-too-long': `A walk can last up to ${LIMITS.walkHours} hours.`,
  'stay-too-long': `A stay can last up to ${LIMITS.stayDays} days.`,
  'boarding-without-night': 'Boarding needs at least one night. For a single day, choose daycare.',
  'outside-availability': 'The provider isn’t available then. Choose another time.',
  'price-changed': 'The price has changed. Check the new total before you book.',
  'invalid-transition': 'This booking has changed, so that is no longer possible.',
  'booking-expired': 'This booking has expired.',
  'booking-not-due': 'This booking hasn’t expired yet.',
  'walk-overlap': 'You’ve already accepted another walk at that time.',
  'walk-too-early': `Available ${WALK_EARLY_START_MINUTES} min before start`,
  'check-in-too-early': 'Available from the first day of the stay',

  'card-declined': 'Your card was declined. Try another card.',
  'card-authentication-failed': 'Your bank couldn’t confirm this payment. Try again or use another card.',

  'walk-already-active': 'You already have a walk running. End it before you start another.',
  'tracking-blocked': ({ problem }) =>
    problem === 'storage_full'
      ? 'Your phone’s storage is full. Free up some space, then start the walk.'
      : 'The walk didn’t start. Allow location and notifications, then try again.',
  'walk-active': 'You can’t sign out during a walk. End the walk first.',
  'walk-unsent': 'Your last walk hasn’t finished uploading. Reconnect, then sign out.',

  'image-unreadable': 'That file isn’t a photo we can read. Use a JPEG, PNG or WebP image.',
  'image-truncated': 'That photo is incomplete or damaged. Take or choose it again.',
  'image-too-many-bytes': `That photo is larger than ${LIMITS.uploadBytes / 2 ** 20} MB. Choose a smaller one.`,
  'image-too-many-pixels': `That photo has more than ${LIMITS.uploadPixels / 1e6} megapixels. Choose a smaller one.`,
  'image-missing': 'One of your photos has expired. Please take it again.',
  'submission-pending': 'Your ID is already being reviewed.',
  'already-decided': 'Another verifier has already decided this submission.',
  'approval-not-current':
    'This is no longer the provider’s current approval. Find their latest one in Decided.',
  'camera-unavailable': 'We couldn’t open the camera. Close other apps that use it, then try again.',
  'self-review': 'You can’t review your own submission.',

  'already-reviewed': 'You’ve already reviewed this booking.',
  'review-window-closed': `Reviews can be written for ${REVIEW_WINDOW_DAYS} days after a booking is completed.`,
  'booking-in-progress': 'You can’t delete your account while a booking is in progress.',
  'unpaid-earnings': ({ amountMinor, currency }) =>
    `You have ${formatMoney(amountMinor, currency)} in earnings that haven’t been paid out yet.`,
};

const NETWORK_MESSAGE = 'We can’t reach Amblepaw. Check your connection.';
const TIMEOUT_MESSAGE = 'This is taking longer than usual. Check your connection.';

const RETRYABLE_MESSAGES = {
  offline: NETWORK_MESSAGE,
  unavailable: NETWORK_MESSAGE,
  'auth/network-request-failed': NETWORK_MESSAGE,
  // The Functions SDK reports a failed fetch as `functions/internal`.
  'functions/internal': NETWORK_MESSAGE,
  'functions/unavailable': NETWORK_MESSAGE,
  timeout: TIMEOUT_MESSAGE,
  'functions/deadline-exceeded': TIMEOUT_MESSAGE,
  'payment-unavailable': 'Payments aren’t responding right now. Try again in a moment.',
  PLAY_SERVICES_NOT_AVAILABLE: 'Update Google Play services to sign in.',
  'tracking-failed': 'Your phone couldn’t start tracking, so the walk didn’t start.',
};

export const isRetryableError = (error) => !Object.hasOwn(REFUSAL_MESSAGES, error.code);

/** Returns the text to show for `error`, which needs only a `code`. */
export function getErrorMessage({ code, details }) {
  const message =
    REFUSAL_MESSAGES[code] ?? RETRYABLE_MESSAGES[code] ?? 'Something went wrong. Please try again.';
  return typeof message === 'function' ? message(details) : message;
}
