import { MD3LightTheme } from 'react-native-paper';

export const colors = {
  primary: '#6A6C51',
  secondary: '#516C61',
  gradientEnd: '#3F7486',
  onPrimary: '#FFFFFF',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  divider: '#E0E0E0',
  outline: '#8E907C',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  successContainer: '#F0F9E5',
  infoContainer: '#E7F3F8',
  warningContainer: '#FEF0DA',
  errorContainer: '#FDECEE',
  neutralContainer: '#E8E9E2',
  textPrimary: '#4B4C3B',
  textSecondary: '#666853',
  warning: '#C2410C',
  error: '#B00020',
  rating: '#FFA726',
};

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  pending: { foreground: colors.warning, background: '#FFF7ED' },
  accepted: { foreground: colors.textPrimary, background: colors.neutralContainer },
  completed: { foreground: '#57534E', background: '#F5F5F4' },
  success: { foreground: colors.secondary, background: colors.successContainer },
  info: { foreground: colors.gradientEnd, background: colors.infoContainer },
  warning: { foreground: colors.warning, background: colors.warningContainer },
  error: { foreground: colors.error, background: colors.errorContainer },
};

export const mapColors = {
  land: '#EDF0E4',
  minorGrid: '#E3E7D8',
  majorGrid: '#D5DBC7',
  route: '#2F6F86',
  stale: '#78716C',
  pee: '#B7791F',
  poo: '#7B5236',
  water: '#2B7FC0',
};

export const brandGradient = [colors.primary, colors.secondary, colors.gradientEnd];
export const spacing = { tiny: 4, small: 8, compact: 12, medium: 16, large: 24 };
export const radii = { button: 8, card: 12, pill: 16 };
export const shadow = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' };
export const floatingShadow = { boxShadow: '0 2px 12px rgba(40, 42, 28, 0.18)' };
export const sizes = { touchTarget: 44, input: 48, contentWidth: 800, sidebar: 250, wideBreakpoint: 900 };

/** Centers content and limits its width on wide windows. */
export const contentColumn = { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' };

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  detail: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '600', fontVariant: ['tabular-nums'] },
};

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    ...colors,
    primaryContainer: colors.successContainer,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    surfaceVariant: colors.neutralContainer,
  },
};
