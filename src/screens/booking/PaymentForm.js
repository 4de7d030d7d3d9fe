import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import PartyHeader from '../../components/booking/PartyHeader.js';
import PeriodLines from '../../components/booking/PeriodLines.js';
import PriceBreakdown from '../../components/booking/PriceBreakdown.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import ButtonRow from '../../components/common/ButtonRow.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import IconText from '../../components/common/IconText.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import Stepper from '../../components/common/Stepper.js';
import CardSection from '../../components/payment/CardSection.js';
import { useServices } from '../../context/ServicesContext.js';
import { useBookingDraft } from '../../hooks/useBookingDraft.js';
import { useCardPayment } from '../../hooks/useCardPayment.js';
import { useWrite } from '../../hooks/useWrite.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { showToast } from '../../utils/toasts.js';
import { createRequestFields } from '../../validation/bookingForm.js';

const IGNORED_EDITS_MESSAGE = 'Your first request already went through, so your later changes weren’t saved.';

/** The second booking step: it shows the draft that the Booking form saved, and submits it. */
function PaymentForm({ provider, pets }) {
  const navigation = useNavigation();
  const { config } = useServices();
  const payment = useCardPayment();
  const { form, schema, quote, errorCode } = useBookingDraft({ provider, pets });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = form.isRestored && schema.safeParse(form.getValues()).data;
  const openForm = () => navigation.popTo('BookingForm', { providerId: provider.id }, { merge: true });

  // The total that the screen opened with. If the price changes, the server refuses one request, and says so.
  const [expectedPriceMinor, setExpectedPriceMinor] = useState(null);
  if (values && expectedPriceMinor === null) setExpectedPriceMinor(quote.priceMinor);

  function sendRequest() {
    const fields = createRequestFields({ requestId: form.requestId, values, quote });
    return payment
      .requestBooking({ ...fields, providerId: provider.id, expectedPriceMinor })
      .catch((error) => {
        if (error.code === 'price-changed') setExpectedPriceMinor(error.details.priceMinor);
        throw error;
      });
  }

  const submission = useWrite(async () => {
    const result = values && (await sendRequest());
    if (!result) return;
    setIsSubmitted(true);
    await form.discardDraft();
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Home' });
      navigation.navigate('BookingDetail', { bookingId: result.bookingId });
    } else {
      showToast(`We sent your request to ${provider.displayName}.`);
    }
    if (result.hasIgnoredEdits) showToast(IGNORED_EDITS_MESSAGE, { type: 'error' });
  });

  if (!form.isReady || isSubmitted) return null;
  if (!values) {
    return (
      <EmptyState
        icon="calendar-edit"
        title="Check your booking"
        message={
          errorCode ? getErrorMessage({ code: errorCode }) : 'Choose the time and the pets before you pay.'
        }
        actionLabel="Edit details"
        onAction={openForm}
      />
    );
  }

  const footer = (
    <ButtonRow>
      <Button label="Back" variant="outlined" isDisabled={submission.isPending} onPress={openForm} />
      <Button label="Request booking" isLoading={submission.isPending} onPress={submission.run} />
    </ButtonRow>
  );
  return (
    <ScrollScreen footer={footer}>
      <Stepper stepCount={2} stepIndex={1} />
      <Card>
        <PartyHeader
          name={provider.displayName}
          photoUrl={provider.photoUrl}
          pets={pets.filter(({ id }) => values.petIds.includes(id))}
        />
        <PeriodLines period={quote}>
          {values.pickupDetails && (
            <IconText icon="map-marker-outline" color="textPrimary">
              {values.pickupDetails.address}
            </IconText>
          )}
        </PeriodLines>
      </Card>
      <Card>
        <PriceBreakdown price={quote} currency={config.currency} />
        <AppText variant="detail" color="textSecondary">
          You pay only when the care is done. Cancel for free until it starts.
        </AppText>
      </Card>
      <CardSection payment={payment} />
    </ScrollScreen>
  );
}

export default PaymentForm;
