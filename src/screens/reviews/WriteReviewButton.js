import { useNavigation } from '@react-navigation/native';
import Button from '../../components/common/Button.js';

function WriteReviewButton({ bookingId }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Write a review"
      icon="star"
      onPress={() => navigation.navigate('ReviewForm', { bookingId })}
    />
  );
}

export default WriteReviewButton;
