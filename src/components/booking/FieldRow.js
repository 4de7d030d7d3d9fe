import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/theme.js';

const MIN_FIELD_WIDTH = 136;

/** Gives its fields equal widths, and stacks them when large system text needs the room. */
function FieldRow({ children }) {
  const cellStyle = {
    flexGrow: 1,
    flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
    maxWidth: '100%',
  };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});

export default FieldRow;
