import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import { formatDate } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import StarRow from './StarRow.js';

/** A review's author, stars, date and text. It has no background or padding; put it in a Card. */
function ReviewRow({ review: { ownerName, stars, text, createdAt } }) {
  return (
    <View style={styles.review}>
      <View style={styles.header}>
        <Avatar name={ownerName} size={40} />
        <View style={styles.author}>
          <AppText isBold numberOfLines={1} style={styles.name}>
            {ownerName}
          </AppText>
          <View style={styles.rating}>
            <StarRow stars={stars} />
            <AppText variant="detail" color="textSecondary">
              {formatDate(createdAt)}
            </AppText>
          </View>
        </View>
      </View>
      {text ? <AppText>{text}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.small },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  author: { flex: 1 },
  name: { textAlign: 'left' },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
});

export default ReviewRow;
