import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A row led by `icon` or `leading`. With `onPress` it is a button and ends in a chevron. */
function ListRow({ icon, leading, title, description, trailing, style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <Icon name={icon} size={24} color={colors.primary} /> : leading}
      <View style={styles.text}>
        <AppText isBold>{title}</AppText>
        {description ? (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {containerProps.onPress && <Icon name="chevron-right" size={24} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});

export default ListRow;
