import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide.js';
import { colors, spacing } from '../../styles/theme.js';
import ScrollScreen from '../common/ScrollScreen.js';

/** One column on a phone. In a wide window, `children` and `actions` form a panel beside the rest. */
function ReviewLayout({ images, history, actions, children }) {
  if (!useIsWide()) {
    return (
      <ScrollScreen footer={actions}>
        {images}
        {children}
        {history}
      </ScrollScreen>
    );
  }
  return (
    <View style={styles.columns}>
      <ScrollView tabIndex={0} style={styles.main} contentContainerStyle={styles.mainContent}>
        {images}
        {history}
      </ScrollView>
      <View style={styles.panel}>
        <ScrollScreen footer={actions}>{children}</ScrollScreen>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  mainContent: { gap: spacing.medium, padding: spacing.medium },
  panel: { width: 380, borderLeftWidth: 1, borderLeftColor: colors.divider },
});

export default ReviewLayout;
