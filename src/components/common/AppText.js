import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../styles/theme.js';

/** `variant` is a key of `typography`; `color` is a key of `colors`. */
function AppText({ variant = 'body', color = 'textPrimary', isBold, isCentered, style, ...textProps }) {
  return (
    <Text
      style={[
        typography[variant],
        { color: colors[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

export default AppText;
