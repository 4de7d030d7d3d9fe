import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { colors } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** Shows the photo; without one, `icon` or the initial of `name`. Decorative: show the name beside it. */
function Avatar({ name = '', photoUrl, icon, size = 48 }) {
  const uri = usePhotoUri(photoUrl);
  const initial = icon ? null : name.match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}>
      {initial ? (
        <AppText isBold allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size * 0.55 }}>
          {initial}
        </AppText>
      ) : (
        <Icon name={icon ?? 'account'} size={Math.round(size * 0.55)} color={colors.primary} />
      )}
      {uri && <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralContainer,
  },
});

export default Avatar;
