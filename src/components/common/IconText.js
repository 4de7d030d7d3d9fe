import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A line of secondary text led by an icon. */
function IconText({ icon, iconColor, ...textProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={iconColor} />
      </View>
      <AppText variant="detail" color="textSecondary" style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', gap: spacing.small },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});

export default IconText;
