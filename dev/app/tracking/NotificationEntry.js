import { StyleSheet, View } from 'react-native';
import AppText from '../../../src/components/common/AppText.js';
import Icon from '../../../src/components/common/Icon.js';
import IconButton from '../../../src/components/common/IconButton.js';
import Touchable from '../../../src/components/common/Touchable.js';
import { colors, sizes, spacing } from '../../../src/styles/theme.js';
import { tapNotification } from './simulatedNotifications.js';

function NotificationEntry({ notification, icon, style, onDismiss }) {
  const { title, body } = notification;
  return (
    <View style={[styles.row, style]}>
      <Touchable
        aria-label={`${title}. ${body}`}
        style={[styles.row, styles.button]}
        onPress={() => tapNotification(notification)}
      >
        <Icon name={icon} color={colors.onPrimary} />
        <View style={styles.text}>
          <AppText variant="caption" color="onPrimary" isBold numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="onPrimary" numberOfLines={1}>
            {body}
          </AppText>
        </View>
      </Touchable>
      {onDismiss && (
        <IconButton icon="close" label="Clear notification" color={colors.onPrimary} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, minHeight: sizes.touchTarget, gap: spacing.small, paddingHorizontal: spacing.compact },
  text: { flex: 1 },
});

export default NotificationEntry;
