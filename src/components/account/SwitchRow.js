import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme.js';
import ListRow from '../common/ListRow.js';
import Touchable from '../common/Touchable.js';

/** A ListRow that is one switch as a whole, which gives it a full-size target. */
function SwitchRow({ value, isDisabled, onChange, ...rowProps }) {
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: 16, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.surface },
});

export default SwitchRow;
