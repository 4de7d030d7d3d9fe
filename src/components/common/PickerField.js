import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Dialog from './Dialog.js';
import Field, { getInputStyle } from './Field.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * A field that shows `valueText` and opens a dialog of `children(closeDialog)`.
 * `title` names the dialog and the button; it defaults to `label`.
 */
function PickerField({
  label,
  title = label,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  scrollRef,
  hasWideContent,
  children,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function handlePress() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field label={label} {...fieldProps}>
      <Touchable
        aria-label={`${title}: ${valueText ?? placeholder}`}
        style={[getInputStyle(fieldProps.error), styles.button]}
        onPress={handlePress}
      >
        <AppText color={valueText ? 'textPrimary' : 'textSecondary'} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} />
      </Touchable>
      {isOpen && (
        <Dialog title={title} scrollRef={scrollRef} hasWideContent={hasWideContent} onCancel={closeDialog}>
          {children(closeDialog)}
        </Dialog>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.small },
  value: { flexGrow: 1, flexShrink: 1 },
});

export default PickerField;
