import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** Numbered circles for a form of `stepCount` steps; `stepIndex` starts at 0. */
function Stepper({ stepCount, stepIndex }) {
  return (
    <View accessible role="img" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.line, index <= stepIndex && styles.reached]} />}
          <View style={[styles.circle, index <= stepIndex && styles.reached]}>
            {index < stepIndex ? (
              <Icon name="check" size={18} color={colors.onPrimary} />
            ) : (
              <AppText
                variant="detail"
                isBold
                allowFontScaling={false}
                color={index === stepIndex ? 'onPrimary' : 'textPrimary'}
              >
                {index + 1}
              </AppText>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  line: { flex: 1, height: 2, backgroundColor: colors.divider },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.neutralContainer,
  },
  reached: { backgroundColor: colors.primary },
});

export default Stepper;
