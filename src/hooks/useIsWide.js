import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/theme.js';

export const useIsWide = () => useWindowDimensions().width >= sizes.wideBreakpoint;
