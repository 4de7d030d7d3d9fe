import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

function EmptyState({ icon, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} color={colors.primary} />
      <AppText role="heading" aria-level={2} variant="subheading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.large,
  },
  message: { maxWidth: 360 },
  action: { minWidth: 160, marginTop: spacing.small },
});

export default EmptyState;
