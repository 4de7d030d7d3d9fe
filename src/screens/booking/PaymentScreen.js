function PaymentScreen() {
  return null;
}

export default PaymentScreen;
