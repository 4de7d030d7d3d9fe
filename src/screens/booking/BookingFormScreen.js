function BookingFormScreen() {
  return null;
}

export default BookingFormScreen;
