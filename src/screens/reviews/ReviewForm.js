import { useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../functions/domain/limits.js';
import { reviewSchema } from '../../../functions/domain/schemas/review.js';
import { submitReview } from '../../api/reviews.js';
import AppText from '../../components/common/AppText.js';
import Avatar from '../../components/common/Avatar.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import FormField from '../../components/common/FormField.js';
import IconText from '../../components/common/IconText.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import StarField from '../../components/reviews/StarField.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { formatBookingSubject } from '../../utils/bookingSubject.js';
import { showToast } from '../../utils/toasts.js';

function ReviewForm({ booking, onSubmitted }) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const form = useDraftForm({
    draftName: `review:${booking.id}`,
    schema: reviewSchema,
    defaultValues: { stars: 0, text: '' },
    onSubmit: (review) => submitReview(backend, { ...review, bookingId: booking.id }),
    onSuccess() {
      // Cached search results and review lists show the previous rating.
      queryClient.invalidateQueries();
      showToast('Thanks for your review');
      onSubmitted();
    },
  });
  const text = useWatch({ control: form.control, name: 'text' });

  return (
    <ScrollScreen footer={<Button label="Submit review" isLoading={form.isPending} onPress={form.submit} />}>
      <Card style={styles.card}>
        <Avatar name={booking.providerName} photoUrl={booking.providerPhotoUrl} size={72} />
        <AppText role="heading" aria-level={2} variant="heading" isCentered style={styles.heading}>
          How did {booking.providerName} do?
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered style={styles.heading}>
          {formatBookingSubject(booking)}
        </AppText>
        <FormField form={form} name="stars" component={StarField} />
      </Card>
      <FormField
        form={form}
        name="text"
        label="Your review (optional)"
        placeholder="What should other owners know?"
        hint={`${[...text].length.toLocaleString()} of ${LIMITS.reviewLength.toLocaleString()} characters`}
        multiline
      />
      <IconText icon="earth">
        Other owners see your review with your name. You can’t change it later.
      </IconText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  heading: { alignSelf: 'stretch' },
});

export default ReviewForm;
