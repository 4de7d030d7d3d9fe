export const APP_SCHEME = 'amblepaw';

// App paths that notifications open. Each matches a path in src/screens/routes.js.
export const getBookingPath = (bookingId) => `/bookings/${bookingId}`;
export const getUpdatePaymentPath = (bookingId) => `/bookings/${bookingId}/payment`;
export const getChatPath = (bookingId) => `/bookings/${bookingId}/chat`;
export const getLiveWalkPath = (bookingId) => `/bookings/${bookingId}/live`;
export const getActiveWalkPath = (bookingId) => `/bookings/${bookingId}/active`;
export const getWalkSummaryPath = (bookingId) => `/bookings/${bookingId}/summary`;
export const PROVIDER_SETUP_PATH = '/provider-setup';
export const EARNINGS_PATH = '/earnings';

export const createAppUrl = (path) => `${APP_SCHEME}:/${path}`;
