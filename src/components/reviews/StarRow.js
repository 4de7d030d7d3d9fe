import { StyleSheet, View } from 'react-native';
import { STAR_VALUES } from '../../../functions/domain/reviews.js';
import { colors } from '../../styles/theme.js';
import Icon from '../common/Icon.js';

function StarRow({ stars }) {
  return (
    <View accessible role="img" aria-label={`${stars} out of ${STAR_VALUES.length} stars`} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon key={value} name={value <= stars ? 'star' : 'star-outline'} size={18} color={colors.rating} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

export default StarRow;
