import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';
import IconText from '../common/IconText.js';

function OfflineBanner() {
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <IconText icon="wifi-off" color="textPrimary">
        You’re offline. This may be out of date.
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', padding: spacing.small, backgroundColor: colors.warningContainer },
});

export default OfflineBanner;
