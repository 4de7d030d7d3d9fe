import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { colors } from '../../styles/theme.js';

/** A decorative MaterialCommunityIcons glyph. */
function Icon({ name, size = 20, color = colors.textSecondary }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}

export default Icon;
