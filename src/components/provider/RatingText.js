import { colors } from '../../styles/theme.js';
import { formatCount } from '../../utils/bookingLabels.js';
import IconText from '../common/IconText.js';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

function RatingText({ provider: { ratingAvg, ratingCount } }) {
  if (ratingCount === 0) return <IconText icon="star-outline">No reviews yet</IconText>;
  return (
    <IconText icon="star" iconColor={colors.rating} color="textPrimary">
      {`${ratingAvg.toLocaleString(undefined, ONE_DECIMAL)} (${formatCount(ratingCount, 'review')})`}
    </IconText>
  );
}

export default RatingText;
