import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';

function HeaderBar({ title, onBack, children }) {
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-left" label="Go back" onPress={onBack} />}
      <AppText role="heading" variant="heading" color="primary" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingLeft: spacing.medium,
    paddingRight: spacing.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  withBack: { paddingLeft: spacing.tiny },
  title: { flex: 1 },
});

export default HeaderBar;
