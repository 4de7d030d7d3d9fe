import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';

/**
 * A modal dialog, open while it is rendered. Its children are outside the navigation context.
 * `hasWideContent` gives them seven touch targets of width on a 320-point screen.
 */
function Dialog({
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  isDestructive,
  isPending,
  hasWideContent,
  onCancel,
  onConfirm,
  scrollRef,
  children,
}) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.viewport}>
          <Modal
            visible
            dismissable={!isPending}
            overlayAccessibilityLabel="Close dialog"
            onDismiss={onCancel}
            style={styles.wrapper}
            contentContainerStyle={[styles.surface, hasWideContent && styles.wideSurface]}
          >
            <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
              <AppText role="heading" aria-level={2} variant="heading">
                {title}
              </AppText>
              <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                style={hasWideContent && styles.wideContent}
                contentContainerStyle={styles.content}
              >
                {message ? <AppText>{message}</AppText> : null}
                {children}
              </ScrollView>
              <ButtonRow>
                <Button label={cancelLabel} variant="outlined" isDisabled={isPending} onPress={onCancel} />
                {onConfirm && (
                  <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'danger' : 'filled'}
                    isLoading={isPending}
                    onPress={onConfirm}
                  />
                )}
              </ButtonRow>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  wrapper: { alignItems: 'center', paddingVertical: spacing.medium },
  surface: {
    width: '94%',
    maxWidth: 420,
    flexShrink: 1,
    maxHeight: '100%',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  wideSurface: { width: '98%', maxWidth: 360 },
  wideContent: { marginHorizontal: 2 - spacing.medium },
  dialog: { flexShrink: 1, gap: spacing.medium, padding: spacing.medium },
  content: { gap: spacing.compact },
});

export default Dialog;
