import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import { countMarks } from '../../utils/markCounts.js';
import AppText from '../common/AppText.js';
import CountBadge from '../common/CountBadge.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** One button for each mark, with how many of it `events` holds. */
function MarkButtons({ events, onMark }) {
  return (
    <View style={styles.row}>
      {countMarks(events).map(({ type, name, icon, color, count }) => (
        <Touchable
          key={type}
          aria-label={`${name}, ${count} marked`}
          style={styles.button}
          onPress={() => onMark(type)}
        >
          <Icon name={icon} color={color} />
          <AppText variant="detail" isBold>
            {name}
          </AppText>
          <CountBadge count={count} style={styles.count} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps a thumb that aims at a mark away from End Walk, which has no confirmation.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginBottom: spacing.small },
  button: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  count: { backgroundColor: colors.primary },
});

export default MarkButtons;
