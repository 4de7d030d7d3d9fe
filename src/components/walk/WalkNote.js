import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';

function WalkNote({ title, note }) {
  return (
    <View style={styles.note}>
      <AppText variant="caption" color="secondary" isBold>
        {title}
      </AppText>
      <AppText selectable>{note}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: spacing.tiny,
    padding: spacing.compact,
    borderRadius: radii.card,
    backgroundColor: colors.successContainer,
  },
});

export default WalkNote;
