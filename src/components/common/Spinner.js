import { ActivityIndicator } from 'react-native';
import { colors } from '../../styles/theme.js';

function Spinner({ color = colors.primary, ...indicatorProps }) {
  return <ActivityIndicator aria-label="Loading" color={color} {...indicatorProps} />;
}

export default Spinner;
