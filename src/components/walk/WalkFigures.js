import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';

const NARROW_WINDOW_WIDTH = 360;
// Splits "1 h 5 min" into numbers, at the even indexes, and units.
const UNIT_PATTERN = /(\s[^\d]+)/;

/** A row of large `{ label, value }` figures, each of which a screen reader reads as one phrase. */
function WalkFigures({ figures }) {
  const variant = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'title' : 'figure';
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant={variant} style={styles.value}>
            {value.split(UNIT_PATTERN).map((part, index) =>
              index % 2 === 0 ? (
                part
              ) : (
                <AppText key={index} variant="detail" color="textSecondary" isBold style={styles.unit}>
                  {part}
                </AppText>
              ),
            )}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.compact, rowGap: spacing.small },
  figure: { flexGrow: 1, minWidth: '27%', justifyContent: 'space-between' },
  // A nested text with a smaller line height would set that of the whole line on iOS.
  value: { lineHeight: 32, fontVariant: ['tabular-nums'] },
  unit: { lineHeight: 32 },
});

export default WalkFigures;
