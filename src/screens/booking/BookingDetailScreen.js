function BookingDetailScreen() {
  return null;
}

export default BookingDetailScreen;
