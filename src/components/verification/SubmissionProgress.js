import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';

function SubmissionProgress({ uploadedCount, photoCount }) {
  const label =
    uploadedCount < photoCount
      ? `Uploading photo ${uploadedCount + 1} of ${photoCount}…`
      : 'Sending your details…';
  // The details are one more request after the photos.
  const percent = Math.round((100 * uploadedCount) / (photoCount + 1));
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.container}>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.neutralContainer },
  fill: { flex: 1, backgroundColor: colors.primary },
});

export default SubmissionProgress;
