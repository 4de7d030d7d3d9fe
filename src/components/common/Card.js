import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** With `onPress` the whole card is one button, and must not contain other controls. */
function Card({ title, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {title ? (
        <AppText role="heading" aria-level={2} variant="subheading">
          {title}
        </AppText>
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    gap: spacing.compact,
    padding: spacing.medium,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});

export default Card;
