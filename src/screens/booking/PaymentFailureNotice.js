import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/common/Button.js';
import Notice from '../../components/common/Notice.js';
import { spacing } from '../../styles/theme.js';

function PaymentFailureNotice({ booking, role }) {
  const navigation = useNavigation();
  if (role === 'provider') {
    return (
      <Notice
        tone="warning"
        title="The payment needs attention"
        message={`We’ve asked ${booking.ownerName} for another card.`}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title="Your payment needs attention"
      message={`Add a working card so that ${booking.providerName} gets paid.`}
    >
      <Button
        label="Update payment"
        icon="credit-card-outline"
        style={styles.button}
        onPress={() => navigation.navigate('UpdatePayment', { bookingId: booking.id })}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.tiny },
});

export default PaymentFailureNotice;
