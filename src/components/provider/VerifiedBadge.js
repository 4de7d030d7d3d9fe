import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import { formatDate } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Pill from '../common/Pill.js';

/** Shown once above a list of badges. */
export const RESULTS_DISCLAIMER = 'We check every provider’s photo ID. This is not a background check.';
const ID_CHECK_DISCLAIMER = 'Our staff matched a photo ID to a selfie. This is not a background check.';

/** "ID checked" with its date. Renders nothing without `verifiedAt`. */
function VerifiedBadge({ verifiedAt, hasDisclaimer, isCentered }) {
  if (!verifiedAt) return null;
  return (
    <View style={styles.container}>
      <Pill
        tone="success"
        icon="shield-check"
        label={`ID checked ${formatDate(verifiedAt)}`}
        style={isCentered && styles.centered}
      />
      {hasDisclaimer && (
        <AppText variant="caption" color="textSecondary" isCentered={isCentered}>
          {ID_CHECK_DISCLAIMER}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', gap: spacing.tiny },
  centered: { alignSelf: 'center' },
});

export default VerifiedBadge;
