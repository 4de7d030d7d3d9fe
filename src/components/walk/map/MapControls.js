import { StyleSheet, View } from 'react-native';
import { colors, floatingShadow, spacing } from '../../../styles/theme.js';
import IconButton from '../../common/IconButton.js';

const getButtonProps = (isActive) => ({
  'aria-pressed': isActive,
  accessibilityState: { selected: isActive },
  color: isActive ? colors.onPrimary : colors.primary,
  style: [styles.button, isActive && styles.activeButton],
});

/** The filled button shows the camera's `mode`. */
function MapControls({ mode, insets, onRecenter, onShowWholeRoute }) {
  return (
    <View style={[styles.controls, { right: insets.right, bottom: insets.bottom }]}>
      <IconButton
        icon="arrow-expand-all"
        label="Show whole route"
        onPress={onShowWholeRoute}
        {...getButtonProps(mode === 'overview')}
      />
      {onRecenter && (
        <IconButton
          icon="crosshairs-gps"
          label="Recenter"
          onPress={onRecenter}
          {...getButtonProps(mode === 'follow')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', gap: spacing.small, margin: spacing.compact },
  button: { ...floatingShadow, backgroundColor: colors.surface },
  activeButton: { backgroundColor: colors.primary },
});

export default MapControls;
