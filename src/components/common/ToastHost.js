import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadow, sizes, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

function renderToast({ type, text1, isVisible, hide, props: { onRetry } }) {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  if (!isVisible) return null;
  const isError = type === 'error';

  function handleRetry() {
    hide();
    onRetry();
  }

  return (
    <View role="alert" style={[styles.toast, { backgroundColor: isError ? colors.error : colors.secondary }]}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color={colors.onPrimary} />
      <AppText variant="detail" color="onPrimary" style={styles.message}>
        {text1}
      </AppText>
      {onRetry && <Button label="Retry" variant="outlined" onPress={handleRetry} />}
      <IconButton icon="close" label="Dismiss" color={colors.onPrimary} onPress={hide} />
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.input + spacing.medium} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadow,
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.compact,
    paddingVertical: spacing.tiny,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.tiny },
});

export default ToastHost;
