import { callFunction } from './requests.js';

// Both resolve to `{ clientSecret }` if the card needs 3-D Secure; repeat the same call afterwards.
export const requestBooking = (backend, request) => callFunction(backend, 'requestBooking', request);
export const updatePayment = (backend, request) => callFunction(backend, 'updatePayment', request);
