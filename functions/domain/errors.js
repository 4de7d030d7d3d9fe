/** Every error code that a callable returns, with its callable status. The app words each code. */
export const ERROR_STATUSES = {
  unauthenticated: 'unauthenticated',
  'account-missing': 'permission-denied',
  'role-required': 'permission-denied',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  'daily-limit-exceeded': 'resource-exhausted',

  'pet-in-active-booking': 'failed-precondition',
  'pet-not-found': 'failed-precondition',
  'self-booking': 'failed-precondition',
  'provider-not-verified': 'failed-precondition',
  'service-not-offered': 'failed-precondition',
  'start-in-past': 'invalid-argument',
  'start-too-far': 'invalid-argument',
  'end-before-start': 'invalid-argument',
  'walk-too-long': 'invalid-argument',
  'stay-too-long': 'invalid-argument',
  'boarding-without-night': 'invalid-argument',
  'outside-availability': 'failed-precondition',
  'price-changed': 'failed-precondition',
  'invalid-transition': 'failed-precondition',
  'booking-expired': 'failed-precondition',
  'booking-not-due': 'failed-precondition',
  'walk-overlap': 'failed-precondition',
  'walk-too-early': 'failed-precondition',
  'check-in-too-early': 'failed-precondition',

  'card-declined': 'failed-precondition',
  'card-authentication-failed': 'failed-precondition',
  'payment-unavailable': 'unavailable',

  'walk-already-active': 'failed-precondition',

  'image-unreadable': 'invalid-argument',
  'image-truncated': 'invalid-argument',
  'image-too-many-bytes': 'invalid-argument',
  'image-too-many-pixels': 'invalid-argument',
  'image-missing': 'failed-precondition',
  'submission-pending': 'failed-precondition',
  'already-decided': 'failed-precondition',
  'approval-not-current': 'failed-precondition',
  'self-review': 'permission-denied',

  'already-reviewed': 'already-exists',
  'review-window-closed': 'failed-precondition',
  'booking-in-progress': 'failed-precondition',
  'unpaid-earnings': 'failed-precondition',
};

/** An expected failure. `message` is for developers; the app shows the wording of `code`. */
export class DomainError extends Error {
  /** @param {object} [details] JSON values that the wording of `code` may use. */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
