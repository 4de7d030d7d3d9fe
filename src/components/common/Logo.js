import { Image } from 'expo-image';
import logoSource from '../../../assets/logo.png';

function Logo({ size }) {
  return <Image source={logoSource} accessibilityLabel="" style={{ width: size, height: size }} />;
}

export default Logo;
