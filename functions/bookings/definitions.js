export {
  acceptBooking,
  cancelBooking,
  checkInBooking,
  checkOutBooking,
  declineBooking,
} from './bookingActions.js';
export { processDueBookings } from './processDueBookings.js';
export { requestBooking } from './requestBooking.js';
