import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../styles/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

function IconButton({ icon, label, color = colors.primary, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
