import { parseCriteriaParams } from '../../validation/bookingCriteria.js';
import BookingForm from './BookingForm.js';
import BookingInputsLoader from './BookingInputsLoader.js';

function BookingFormScreen({ navigation, route }) {
  const { providerId } = route.params;
  return (
    <BookingInputsLoader providerId={providerId}>
      {(inputs) => (
        <BookingForm
          criteria={parseCriteriaParams(route.params)}
          onContinue={() => navigation.navigate('Payment', { providerId })}
          {...inputs}
        />
      )}
    </BookingInputsLoader>
  );
}

export default BookingFormScreen;
