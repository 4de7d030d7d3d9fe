import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import { countMarks } from '../../utils/markCounts.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** How many pee, poo and water marks `events` holds. */
function MarkCounts({ events }) {
  return (
    <View style={styles.row}>
      {countMarks(events).map(({ type, name, icon, color, count }) => (
        <View key={type} accessible role="group" aria-label={`${name}: ${count}`} style={styles.count}>
          <Icon name={icon} size={18} color={count > 0 ? color : colors.outline} />
          <AppText variant="detail" color="textSecondary">
            {name}
          </AppText>
          <AppText variant="detail" isBold>
            {count}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  count: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});

export default MarkCounts;
