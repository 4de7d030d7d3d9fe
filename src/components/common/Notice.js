import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../styles/theme.js';
import AppText from './AppText.js';

/** `tone` is a key of `tones`; `children` follow the message. */
function Notice({ tone = 'info', title, message, style, children }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: background, borderLeftColor: foreground }, style]}
    >
      {title ? <AppText isBold>{title}</AppText> : null}
      {message ? <AppText variant="detail">{message}</AppText> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.tiny, padding: spacing.compact, borderLeftWidth: 4, borderRadius: radii.button },
  actions: { gap: spacing.small, marginTop: spacing.tiny },
});

export default Notice;
