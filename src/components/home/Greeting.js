import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { brandGradient, colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The banner at the top of Home. `children` is its main action. */
function Greeting({ displayName, summary, children }) {
  const [firstName] = displayName.split(/\s/);
  return (
    <LinearGradient colors={brandGradient} start={GRADIENT_START} end={GRADIENT_END} style={styles.banner}>
      <View style={styles.watermark}>
        <Icon name="paw" size={120} color={colors.onPrimary} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" color="onPrimary" numberOfLines={2}>
        Hi, {firstName}
      </AppText>
      <AppText color="onPrimary">{summary}</AppText>
      {children && <View style={styles.action}>{children}</View>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.tiny, padding: spacing.medium, overflow: 'hidden', borderRadius: radii.card },
  watermark: {
    position: 'absolute',
    right: -12,
    bottom: -24,
    opacity: 0.08,
    transform: [{ rotate: '-20deg' }],
  },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.small },
});

export default Greeting;
