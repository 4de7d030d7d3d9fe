import BookingInputsLoader from './BookingInputsLoader.js';
import PaymentForm from './PaymentForm.js';

function PaymentScreen({ route }) {
  return (
    <BookingInputsLoader providerId={route.params.providerId}>
      {(inputs) => <PaymentForm {...inputs} />}
    </BookingInputsLoader>
  );
}

export default PaymentScreen;
