import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, contentColumn, spacing } from '../../styles/theme.js';

/** A scrolling column above an optional fixed `footer`. ScreenFrame adds the header and insets. */
function ScrollScreen({ footer, children }) {
  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && (
        <View style={styles.footer}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.medium, padding: spacing.medium },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footerContent: {
    ...contentColumn,
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.compact,
  },
});

export default ScrollScreen;
