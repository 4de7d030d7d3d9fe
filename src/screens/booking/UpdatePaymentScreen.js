function UpdatePaymentScreen() {
  return null;
}

export default UpdatePaymentScreen;
