import { StyleSheet, View } from 'react-native';
import { STAR_VALUES } from '../../../functions/domain/reviews.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import Field from '../common/Field.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import { formatCount } from '../../utils/bookingLabels.js';

const STAR_LABELS = { 1: 'Poor', 2: 'Fair', 3: 'Good', 4: 'Very good', 5: 'Excellent' };

function StarField({ value, error, onChange }) {
  return (
    <Field hint={STAR_LABELS[value] ?? 'Tap a star to rate'} error={error} style={styles.field}>
      <View role="radiogroup" aria-label="Rating" style={styles.row}>
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={formatCount(stars, 'star')}
            aria-checked={stars === value}
            style={styles.star}
            onPress={() => onChange(stars)}
          >
            {stars <= value ? (
              <Icon name="star" size={40} color={colors.rating} />
            ) : (
              <Icon name="star-outline" size={40} color={colors.outline} />
            )}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  star: { padding: spacing.tiny, borderRadius: radii.card },
});

export default StarField;
