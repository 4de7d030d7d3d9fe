// Every Cloud Function, by name.
export * from './accounts/definitions.js';
export * from './bookings/definitions.js';
export * from './chat/definitions.js';
export * from './images/definitions.js';
export * from './payments/definitions.js';
export * from './pets/definitions.js';
export * from './reviews/definitions.js';
export * from './verification/definitions.js';
export * from './walks/definitions.js';
