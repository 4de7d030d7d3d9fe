import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../styles/theme.js';

/** `variant` is a key of `typography`; `color` is a key of `colors`. */
function AppText({ variant = 'body', color = 'textPrimary', isBold, isCentered, style, ...textProps }) {
  return (
    <Text
      style={[
        styles.text,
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
  // Lets a long word wrap inside a row.
  text: { minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

export default AppText;
